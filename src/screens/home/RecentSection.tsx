import { useIsFocused } from '@react-navigation/native';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '../../components/ui/Section';
import { findTool, useTools } from '../../hooks/useTools';
import { useStoreSelector } from '../../store/store';
import { ToolList } from '../tools/ToolList';

const ONE_MINUTE_MS = 60_000;

function formatAge(timestamp: string): string {
  return Date.now() - Date.parse(timestamp) < ONE_MINUTE_MS
    ? 'Just now'
    : formatDistanceToNowStrict(timestamp, { addSuffix: true });
}

export function RecentSection(): ReactElement | null {
  const tools = useTools();
  const recentUses = useStoreSelector(state => state.shortcuts.recentUses);
  // Renders again on each return to Home, which refreshes the ages.
  useIsFocused();
  const recentTools = recentUses.flatMap(
    ({ toolId }) => findTool(tools, toolId) ?? [],
  );
  if (recentTools.length === 0) {
    return null;
  }
  return (
    <View testID="recent">
      <Section title="Recently used">
        <ToolList
          tools={recentTools}
          subtitles={Object.fromEntries(
            recentUses.map(({ toolId, usedAt }) => [toolId, formatAge(usedAt)]),
          )}
        />
      </Section>
    </View>
  );
}
