import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { EmptyState } from './EmptyState';

interface Props {
  /** Leaves the broken screen. Without it, the only way on is to try again. */
  onLeave?: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ crashed: false })} onLeave={this.props.onLeave} />;
  }
}

function Crashed({ onRetry, onLeave }: { onRetry: () => void; onLeave?: () => void }) {
  const { t } = useTranslation();
  return (
    <View role="alert" style={useStyles().page}>
      <EmptyState
        icon="bandage-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
        secondaryAction={onLeave && { label: t('crash.leave'), onPress: onLeave }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
