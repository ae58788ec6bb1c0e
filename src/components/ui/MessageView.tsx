import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import type { IconSource } from '../../types/icon';
import { Button, type ButtonProps } from './Button';
import { IconWell } from './IconWell';
import { Typography } from './Typography';

export interface MessageViewProps {
  icon: IconSource;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Shown under the action. */
  children?: ReactNode;
  /** Off inside a view that handles its own swipes. */
  isScrollable?: boolean;
}

/** An empty, failed or denied state: what happened and what to do next. */
export function MessageView({
  icon,
  title,
  message,
  action,
  children,
  isScrollable = true,
}: MessageViewProps): ReactElement {
  const { height } = useWindowLayout();
  return (
    <ScrollView
      scrollEnabled={isScrollable}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.content}>
        <IconWell icon={icon} size={height < 600 ? 48 : 80} />
        <View style={styles.text}>
          <Typography variant="subtitle" align="center" role="heading">
            {title}
          </Typography>
          <Typography color="secondary" align="center">
            {message}
          </Typography>
        </View>
        {action && <Button {...action} style={styles.action} />}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
  },
  content: {
    width: '100%',
    maxWidth: 340,
    alignItems: 'center',
    gap: spacing.md,
  },
  action: { minWidth: 160 },
  text: { alignSelf: 'stretch', gap: 6 },
});
