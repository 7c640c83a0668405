import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryError, QueryStoppedError } from '../../lib/databases/errors';
import type { ScriptFailure } from '../../lib/databases/sql-console';
import { describeError } from '../../lib/errors/describe-error';
import { Banner } from '../ui/Banner';

export function ScriptFailureBanner({ failure }: { failure: ScriptFailure }): ReactElement {
  const { error, statementNumber, statementCount, isTransactionLost } = failure;
  const isStopped = error instanceof QueryStoppedError;
  const subject = statementCount > 1 ? `Statement ${statementNumber} of ${statementCount}` : 'The statement';
  // After an SQL error, MySQL may have committed it.
  const transactionFate = error instanceof QueryError ? 'is no longer open' : 'was rolled back';
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.viewport}>
      <Banner
        tone={isStopped ? 'info' : 'error'}
        title={`${subject} ${isStopped ? 'did not finish' : 'failed'}`}
        message={describeError(error) + (isTransactionLost ? `\nThe transaction ${transactionFate}.` : '')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ viewport: { flexGrow: 0 } });
