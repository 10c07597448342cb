import { credentialsSchema } from '@carryfolio/contract/phoneApi';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { Column } from '../../components/layout';
import { Mark } from '../../components/Mark';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { useRuntime } from '../../features/runtime/useRuntime';
import { signIn } from '../../features/session/sessionActions';
import { useSession } from '../../features/session/useSession';
import { getFailureKind, getFailureMessage, type FailureKind } from '../../features/sync/failures';
import { useIsOnline } from '../../features/sync/useSync';

function SignInNotice({ failure }: { failure: FailureKind | null }) {
  const session = useSession();
  const isOffline = !useIsOnline() || failure === 'offline';
  if (failure && failure !== 'offline')
    return <Notice tone="bad" message={getFailureMessage(failure)} />;
  if (isOffline) {
    const message = session
      ? 'Connect to the internet to sign in again.'
      : 'Connect to the internet to sign in the first time.';
    return <Notice tone="amber" icon="cloud-offline-outline" message={message} />;
  }
  return (
    session && (
      <Notice tone="info" message="Your sign-in has ended. Sign in again to see your books." />
    )
  );
}

export function SignInScreen() {
  const runtime = useRuntime();
  const session = useSession();
  const [failure, setFailure] = useState<FailureKind | null>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(credentialsSchema),
    // Unlike defaultValues, this clears the user ID when a sign-out finishes after the first render.
    values: { userId: session?.userId ?? '', password: '' },
  });

  const submitForm = handleSubmit(async (credentials) => {
    setFailure(null);
    await signIn(runtime, credentials).catch((error) => setFailure(getFailureKind(error)));
  });

  return (
    <Screen>
      <ScrollContent isCentered>
        <Column gap={24} style={styles.column}>
          <Column gap={6} style={styles.brand}>
            <Mark size={84} />
            <AppText variant="hero">Carryfolio</AppText>
            <AppText color="muted" isCentered>
              Your books, wherever you are.
            </AppText>
          </Column>
          <Card variant="hero" style={styles.form}>
            <AppText role="heading" variant="title">
              Sign in
            </AppText>
            <SignInNotice failure={failure} />
            <FormField
              control={control}
              name="userId"
              label="User ID"
              icon="person-outline"
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="username"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('password')}
            />
            <FormField
              control={control}
              name="password"
              label="Password"
              icon="lock-closed-outline"
              action={{
                icon: isPasswordVisible ? 'eye-off-outline' : 'eye-outline',
                label: isPasswordVisible ? 'Hide password' : 'Show password',
                onPress: () => setIsPasswordVisible(!isPasswordVisible),
              }}
              secureTextEntry={!isPasswordVisible}
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="current-password"
              enterKeyHint="go"
              onSubmitEditing={() => !formState.isSubmitting && submitForm()}
            />
            <Button label="Sign in" onPress={submitForm} isLoading={formState.isSubmitting} />
          </Card>
          <AppText variant="detail" color="muted" isCentered>
            Your administrator creates your user ID in the desktop software.
          </AppText>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  brand: { alignItems: 'center' },
  form: { gap: 16, padding: 22 },
});
