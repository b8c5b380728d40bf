import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme, type Ink } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

const BOARD =
  'M32 31h9.5c2.5 0 3.2-2.2 1.7-4.2a9 9 0 1 1 13.6 0c-1.5 2-.8 4.2 1.7 4.2H68a8 8 0 0 1 8 8v37a8 8 0 0 1-8 8H32a8 8 0 0 1-8-8V39a8 8 0 0 1 8-8z';
/** त, the first letter of the name. */
const LETTER = 'M35 43h30M58 43v30M58 54.5H47.5c-9 0-10.5 9.5-2.5 17.5';

/** A takhti: the wooden slate, with its handle, on which children learn to write. */
export function Logo({ size = 48 }: { size?: number }) {
  const { brand } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={30} fill={brand.gradient[0]} />
        <G transform="rotate(-8 50 52)">
          <Rect x={24} y={50} width={52} height={37} rx={8} fill={brand.woodEdge} />
          <Path d={BOARD} fill={brand.wood} />
          <Circle cx={50} cy={20.5} r={3} fill={brand.gradient[0]} />
          <Path
            d={LETTER}
            fill="none"
            stroke={brand.ink}
            strokeWidth={5.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      </Svg>
    </View>
  );
}

/** The logo beside the name. `size` is the logo's. */
export function Wordmark({ size = 40, color = 'heading' }: { size?: number; color?: Ink }) {
  const { t } = useTranslation();
  return (
    <Row gap={size / 4}>
      <Logo size={size} />
      <Text
        variant="display"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.62, lineHeight: size }}
      >
        {t('appName')}
      </Text>
    </Row>
  );
}
