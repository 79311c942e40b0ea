import { credentialsSchema, type Account, type Credentials } from '@ems/device';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { FormText } from '../kit/FormText';
import { Key } from '../kit/Key';
import { layout } from '../kit/layout';
import { Notice } from '../kit/Status';
import { useAction } from '../kit/use-action';
import { useDevice, useDeviceState } from '../shell/device-context';

interface Props {
  /** Fills in who is signing in again. */
  account?: Account;
  onSignedIn?: () => void;
}

export function SignInForm({ account, onSignedIn }: Props): ReactNode {
  const { session } = useDevice();
  const { accounts } = useDeviceState();
  const { run, isBusy, problem } = useAction();
  const [isPasswordShown, setPasswordShown] = useState(false);
  const { control, handleSubmit, setFocus } = useForm<Credentials>({
    resolver: zodResolver(credentialsSchema),
    defaultValues: {
      agencyCode: (account ?? accounts[0])?.agency.code ?? '',
      email: account?.user.email ?? '',
      password: '',
    },
  });
  const signIn = async (credentials: Credentials): Promise<void> => {
    await session.signIn(credentials);
    onSignedIn?.();
  };
  const submit = (): void => run(() => handleSubmit(signIn)());
  return (
    <>
      <FormText
        control={control}
        name="agencyCode"
        label="Agency code"
        autoCapitalize="characters"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormText
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormText
        control={control}
        name="password"
        label="Password"
        secureTextEntry={!isPasswordShown}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <View style={layout.line}>
        <Key
          label={isPasswordShown ? 'Hide typing' : 'Show typing'}
          onPress={() => setPasswordShown(!isPasswordShown)}
        />
        <Key
          look="primary"
          label={isBusy ? 'Signing in…' : 'Sign in'}
          onPress={submit}
          style={layout.fill}
        />
      </View>
      {problem !== undefined && <Notice tone="red" message={problem} />}
    </>
  );
}
