import { upiLink, type Money } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card, Notice, Stack, Text } from '..';
import { useInstitute } from '../../hooks';
import { useFormat } from '../../locales';
import { useStack } from '../../navigation';
import { makeStyles, useTheme } from '../../theme';

export function UpiCode({ amount, note }: { amount: Money; note: string }) {
  const { t } = useTranslation('fees');
  const styles = useStyles();
  const { colors } = useTheme();
  const stack = useStack();
  const { upiId, name } = useInstitute();
  const words = { amount: useFormat().money(amount) };

  if (!upiId) {
    const action = { label: t('upi.add'), onPress: () => stack.navigate('InstituteForm') };
    return <Notice icon="qr-code-outline" message={t('upi.missing')} action={action} />;
  }
  return (
    <Card>
      <Stack align="center" gap="xs">
        <Text variant="subheading">{t('upi.scan', words)}</Text>
        <View accessible role="img" aria-label={t('upi.code', words)} style={styles.paper}>
          <QRCode
            value={upiLink({ upiId, payee: name, amount, note })}
            size={184}
            ecl="L"
            color={colors.ink}
            backgroundColor={colors.paper}
          />
        </View>
        <Text selectable weight="bold" color="heading" align="center">
          {upiId}
        </Text>
        <Text variant="caption" align="center">
          {t('upi.check')}
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // A scanner needs a pale margin, in the dark theme too.
  paper: { padding: 16, borderRadius: 16, backgroundColor: colors.paper },
}));
