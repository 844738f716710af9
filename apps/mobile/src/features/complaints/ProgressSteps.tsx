import type { ComplaintStatus } from '@civic/contract/phone';
import { radius } from '@civic/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../ui/layout';
import { createThemedStyles } from '../../ui/theme';

const STEP_COUNT = 4;
/** A complaint stays Reopened only while it has no officer, so that status is back at the first step. */
const COMPLETED_STEP_COUNTS: Record<ComplaintStatus, number> = {
  Registered: 1,
  Reopened: 1,
  Assigned: 2,
  InProgress: 3,
  Resolved: 4,
  Closed: 4,
};

export function ProgressSteps({ status }: { status: ComplaintStatus }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs">
      {Array.from({ length: STEP_COUNT }, (_step, index) => (
        <View key={index} style={[styles.step, index < COMPLETED_STEP_COUNTS[status] && styles.completedStep]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  completedStep: { backgroundColor: colors.primary },
}));
