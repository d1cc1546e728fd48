import type { ReactNode } from 'react';
import { CODE_LENGTH } from '../../../protocol/sessionCode';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import { TextField } from '../../components/TextField';
import { JoinProgress } from './components/JoinProgress';
import { useStyles } from './JoinScreen.styles';
import { useJoinForm } from './useJoinForm';

export function JoinScreen(): ReactNode {
  const styles = useStyles();
  const {
    input,
    inputError,
    joinStatus,
    changeInput,
    submitInput,
    resumeStoredCopy,
  } = useJoinForm();
  const hasFailed = joinStatus !== null && joinStatus !== 'joining';

  return (
    <Page title="Join a session">
      <Card style={styles.card}>
        <TextField
          label="Session code"
          hint="Type the 6 characters from the host, or paste their link."
          placeholder="Code or link"
          value={input}
          error={inputError}
          onChangeText={changeInput}
          onSubmitEditing={submitInput}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="go"
          style={[
            styles.input,
            input !== '' && input.length <= 2 * CODE_LENGTH && styles.codeText,
          ]}
        />
        {joinStatus && <JoinProgress status={joinStatus} />}
        <PillButton
          size="large"
          label={hasFailed ? 'Retry' : 'Join'}
          disabled={joinStatus === 'joining'}
          onPress={submitInput}
        />
        {resumeStoredCopy && (
          <PillButton
            label="Resume without the host"
            variant="tinted"
            onPress={resumeStoredCopy}
          />
        )}
      </Card>
    </Page>
  );
}
