import { View } from 'react-native';
import { IconSquare, Logo, type IconName } from '../../components';
import { makeStyles, type Tone } from '../../theme';

const ORBIT = 176;
const BADGE = 42;

const JOBS: { icon: IconName; tone: Tone; degrees: number }[] = [
  { icon: 'checkmark-done', tone: 'success', degrees: 215 },
  { icon: 'wallet', tone: 'warning', degrees: 322 },
  { icon: 'chatbubble-ellipses', tone: 'info', degrees: 28 },
  { icon: 'bar-chart', tone: 'violet', degrees: 148 },
];

function placeAt(degrees: number) {
  const radians = (degrees * Math.PI) / 180;
  const along = (part: number) => (ORBIT / 2) * (1 + part) - BADGE / 2;
  return { left: along(Math.cos(radians)), top: along(Math.sin(radians)) };
}

/** The slate, with the day's jobs in orbit around it. */
export function WelcomeArt() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.orbit}>
      <View style={styles.halo}>
        <Logo size={88} />
      </View>
      {JOBS.map(({ degrees, ...job }) => (
        <View key={job.icon} style={[styles.badge, placeAt(degrees)]}>
          <IconSquare {...job} size={BADGE} solid />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ tones, radius, shadow }) => ({
  orbit: {
    width: ORBIT,
    height: ORBIT,
    padding: 20,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: tones.primary.accent,
  },
  halo: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.primary.tint,
  },
  badge: { position: 'absolute', borderRadius: 14, ...shadow.floating },
}));
