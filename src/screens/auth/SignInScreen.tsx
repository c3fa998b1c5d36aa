import { useState } from 'react';
import { useStore } from 'zustand';
import { useAuth } from '../../auth/AuthContext';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PasswordField, TextField, VERBATIM_INPUT } from '../../components/form/TextField';
import { Column } from '../../components/Layout';
import { useBackHandler } from '../../hooks/useBackHandler';
import { getErrorResponse } from '../../services/apiErrors';
import { requestSignInCode } from '../../services/generated/api';
import { SIGN_IN_SCHEMAS } from '../../validators/auth';
import { useApiForm } from '../common/useApiForm';
import { AuthLayout } from './AuthLayout';

type SignInMode = keyof typeof SIGN_IN_SCHEMAS;

const MODE_TEXTS = {
  password: {
    title: 'Welcome to Shiftmark',
    message: 'Sign in with the account your organization gave you.',
  },
  code: {
    title: 'Enter your code',
    message: 'Use the one-time code from your invitation or e-mail. You choose a password next.',
  },
  code_request: {
    title: 'Forgot your password?',
    message:
      'We will e-mail you a one-time code. If your account has no e-mail address, ask HR or an administrator for one.',
  },
};

const SIGN_OUT_MESSAGES = {
  account_not_active: 'Account not active — contact your organization',
  session_expired: 'You have been signed out. Sign in again.',
};

export function SignInScreen() {
  const auth = useAuth();
  const { signOutReason } = useStore(auth.store);
  const [mode, setMode] = useState<SignInMode>('password');
  const [hasRequestedCode, setHasRequestedCode] = useState(false);

  const form = useApiForm({
    schema: SIGN_IN_SCHEMAS[mode],
    defaultValues: { orgCode: '', identifier: '', password: '', code: '' },
    async onSubmit({ password, code, ...account }) {
      if (mode !== 'code_request')
        return auth.signIn(mode === 'code' ? { ...account, code } : { ...account, password });
      await requestSignInCode(account, { bearerToken: null });
      setHasRequestedCode(true);
      setMode('code');
    },
  });
  const { control, submit } = form;
  const isSignInRejected = getErrorResponse(form.submitError)?.code === 'account_not_active';
  const credentialsHint = `Also check the organization code, your e-mail or username, and your ${mode === 'code' ? 'one-time code, which works once and expires' : 'password'}.`;

  const switchMode = (nextMode: SignInMode) => {
    form.clearAllErrors();
    setMode(nextMode);
  };
  useBackHandler(() => switchMode('password'), mode !== 'password');

  return (
    <AuthLayout {...MODE_TEXTS[mode]}>
      {signOutReason && !form.errorMessage && (
        <Banner tone="amber" title={SIGN_OUT_MESSAGES[signOutReason]} />
      )}
      {mode === 'code' && hasRequestedCode && (
        <Banner
          tone="sky"
          icon="mail-outline"
          message="If this account has an e-mail address, a code is on its way. It works for 10 minutes."
        />
      )}
      <Column gap="lg">
        <TextField
          control={control}
          name="orgCode"
          label="Organization code"
          icon="business-outline"
          {...VERBATIM_INPUT}
        />
        <TextField
          control={control}
          name="identifier"
          label="E-mail or username"
          icon="person-outline"
          autoComplete="username"
          keyboardType="email-address"
          {...VERBATIM_INPUT}
        />
        {mode === 'password' && (
          <PasswordField
            control={control}
            name="password"
            label="Password"
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
        )}
        {mode === 'code' && (
          <TextField
            control={control}
            name="code"
            label="One-time code"
            icon="keypad-outline"
            autoComplete="one-time-code"
            keyboardType="number-pad"
            onSubmitEditing={submit}
          />
        )}
      </Column>
      {form.errorMessage ? (
        <Banner
          tone="red"
          title={form.errorMessage}
          message={isSignInRejected ? credentialsHint : undefined}
        />
      ) : null}
      <Column gap="md">
        <Button
          label={mode === 'code_request' ? 'E-mail me a code' : 'Sign in'}
          isLoading={form.isSubmitting}
          onPress={submit}
        />
        {mode === 'password' ? (
          <Button
            label="Use a one-time code"
            icon="keypad-outline"
            variant="secondary"
            onPress={() => switchMode('code')}
          />
        ) : (
          <Button
            label="Use my password"
            icon="lock-closed-outline"
            variant="secondary"
            onPress={() => switchMode('password')}
          />
        )}
        {mode !== 'code_request' && (
          <Button
            label={mode === 'code' ? 'Need a new code?' : 'Forgot your password?'}
            variant="plain"
            onPress={() => switchMode('code_request')}
          />
        )}
      </Column>
    </AuthLayout>
  );
}
