import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { circle, RADIUS, SIZE, SPACE } from '../theme/metrics';
import { themedStyles } from '../theme/scheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { NightSky } from './window/NightSky';
import { WindowFrame } from './window/WindowFrame';

/** Without an icon, its picture is a dark window. */
type Props = Readonly<{ icon?: IconName; title: string; message: string; children: ReactNode }>;

export function EmptyState({ icon, title, message, children }: Props) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.frame}>
      {icon ? (
        <View style={styles.disc}>
          <Icon name={icon} size={36} tone="info" />
        </View>
      ) : (
        <NightSky stars={8} style={styles.sky}>
          <WindowFrame size={104} />
        </NightSky>
      )}
      <Text type="title" role="heading" centred>
        {title}
      </Text>
      <Text tone="secondary" centred>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    gap: SPACE.gap,
    padding: SPACE.wide,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.outline,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
  disc: { ...circle(80), alignSelf: 'center', backgroundColor: palette.infoGround },
  sky: { width: 132, height: 132, alignSelf: 'center' },
}));
