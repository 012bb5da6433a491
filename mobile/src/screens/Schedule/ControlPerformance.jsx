import { formatCount } from '@midrail/rules';
import { StyleSheet } from 'react-native';
import { AppText, Column, IconTile, Row } from '../../components/common/index.js';
import { getEntryStyle } from '../../components/record/AnswerCard.jsx';
import { COLORS } from '../../constants/theme.js';
import { formatDay } from '../../utils/formatDate.js';

const SHOWN_RESULT_COUNT = 8;
const OUTCOME_NAMES = { pass: 'verified', fail: 'failed', na: 'not verified' };

/** How the schedule's control has done in everyone's latest checks. N/A counts against the pass rate. */
export function ControlPerformance({ schedule: { latestResults, missedCount, lastVerifiedAt } }) {
  const shownResults = latestResults.slice(0, SHOWN_RESULT_COUNT);
  const passCount = latestResults.filter((outcome) => outcome === 'pass').length;
  const figures = {
    'Pass rate':
      latestResults.length > 0 ? `${Math.round((100 * passCount) / latestResults.length)}%` : 'None yet',
    Missed: missedCount,
    'Last verified': lastVerifiedAt ? formatDay(lastVerifiedAt) : 'Never',
  };

  return (
    <Column gap={8} style={styles.container}>
      <Row isWrapping isSpread gap={12}>
        {Object.entries(figures).map(([label, value]) => (
          <Column key={label} gap={0}>
            <AppText size={16} weight="semiBold">
              {value}
            </AppText>
            <AppText size={12} color={COLORS.secondary}>
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
      {shownResults.length > 0 && (
        <>
          <Row
            role="img"
            aria-label={shownResults.map((outcome) => OUTCOME_NAMES[outcome]).join(', ')}
            gap={4}
            isWrapping
          >
            {shownResults.map((outcome, index) => (
              <IconTile key={index} {...getEntryStyle({ outcome })} size={26} />
            ))}
          </Row>
          <AppText size={12} color={COLORS.secondary}>
            Newest first. The rate covers the last {formatCount(latestResults.length, 'result')}.
          </AppText>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 4, paddingTop: 12, borderTopWidth: 1, borderTopColor: COLORS.line },
});
