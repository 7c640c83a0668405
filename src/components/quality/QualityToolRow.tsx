import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { countProblems } from '../../lib/problems/problem';
import { describeAvailability, QUALITY_TOOLS } from '../../lib/quality/quality-tools';
import { formatCount } from '../../lib/text/format';
import { DetailLinkRow } from '../app/DetailLinkRow';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Tag } from '../ui/Tag';
import { createStylesHook } from '../ui/theme-context';

const TOOL_NAMES = QUALITY_TOOLS.map(({ name }) => name);

export function QualityToolRow(): ReactElement {
  const styles = useStyles();
  const workspace = useToolWorkspace();
  const { availableTools } = useStore(workspace.quality.detector.store);
  const errorCount = useStore(workspace.problems.store, ({ problems }) =>
    countProblems(
      problems.filter(({ source }) => TOOL_NAMES.includes(source)),
      'error',
    ),
  );
  return (
    <DetailLinkRow
      href="/tools/quality"
      icon="shield"
      color="type"
      title="Quality"
      detail={describeAvailability(availableTools)}
      trailing={
        errorCount > 0 && (
          <View style={styles.tagBackground}>
            <Tag label={formatCount(errorCount, 'error')} color="error" />
          </View>
        )
      }
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // On the tint of a selected row, the tag would fall below a contrast of 4.5.
  tagBackground: { borderRadius: 4, backgroundColor: colors.surface },
}));
