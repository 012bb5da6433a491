import { isBlank } from '@midrail/rules';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  BrandMark,
  Button,
  Column,
  ErrorNotice,
  Notice,
  PasswordField,
  Screen,
  TextField,
} from '../../components/common/index.js';
import { COLORS } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useStore } from '../../hooks/useStore.js';

export function SignInScreen() {
  const { session, connectivity } = useServices();
  const expiredEmail = useStore(session.store, (state) => state.expiredEmail);
  const isOnline = useStore(connectivity, (state) => state.isOnline);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [password, setPassword] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const passwordRef = useRef(null);
  const emailError = isBlank(email) ? 'Enter your email.' : null;
  const passwordError = password === '' ? 'Enter your password.' : null;

  const signIn = useAction(async () => {
    setHasSubmitted(true);
    if (!emailError && !passwordError) await session.signIn({ email, password });
  });

  return (
    <Screen contentStyle={styles.content}>
      <Column gap={4} style={styles.brand}>
        <BrandMark size={80} />
        <AppText role="heading" size={28} weight="bold" style={styles.name}>
          Midrail
        </AppText>
        <AppText size={16} color={COLORS.secondary} isCentered>
          Check the controls before you start.
        </AppText>
      </Column>
      {expiredEmail && (
        <Notice
          title="Your session has ended"
          message="Sign in again. Your drafts and unsent work are safe on this phone."
        />
      )}
      {!isOnline && (
        <Notice icon="wifi-off" title="You are offline" message="Signing in needs a connection." />
      )}
      <TextField
        label="Email"
        placeholder="name@company.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        value={email}
        error={hasSubmitted && emailError}
        onChangeText={setEmail}
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        value={password}
        error={hasSubmitted && passwordError}
        onChangeText={setPassword}
        onSubmitEditing={() => signIn.run()}
      />
      <ErrorNotice
        message={signIn.error?.status === 401 ? 'Email or password incorrect.' : signIn.errorMessage}
      />
      <Button label="Sign in" isBusy={signIn.isRunning} onPress={signIn.run} />
      <AppText size={12} color={COLORS.secondary} isCentered>
        No account, or forgot your password? Ask your administrator for a link.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: 16, paddingTop: 24 },
  brand: { alignItems: 'center', marginBottom: 12 },
  name: { marginTop: 8 },
});
