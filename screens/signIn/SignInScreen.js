import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import AppText from '../../components/ui/AppText.js';
import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import CheckboxRow from '../../components/ui/CheckboxRow.js';
import FormTextField from '../../components/ui/FormTextField.js';
import Logo from '../../components/ui/Logo.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import { getUserMessage } from '../../hooks/errorMessages.js';
import { useColors } from '../../hooks/useColors.js';
import { useSession } from '../../hooks/useSession.js';
import { spacing } from '../../theme.js';

const credentialsSchema = z.object({
  email: z.string().trim().min(1, 'Enter your email.'),
  password: z.string().min(1, 'Enter your password.'),
});

/** Takes an email and a password. It is the only screen that needs a connection. */
export default function SignInScreen() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { signIn, signedOutReason, isOnline } = useSession();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(credentialsSchema),
  });
  const { mutate, error, isPending } = useMutation({ mutationFn: signIn, meta: { showsOwnError: true } });
  const submitCredentials = handleSubmit((credentials) => mutate(credentials));

  return (
    <View style={[styles.screen, { backgroundColor: colors.header, paddingTop: insets.top }]}>
      <ScrollContent contentStyle={styles.content}>
        <View style={styles.brand}>
          <Logo size={76} />
          <AppText role="heading" variant="display" color="onHeader">
            Sedgeline
          </AppText>
          <AppText color="onHeaderSecondary" style={styles.centeredText}>
            Wetland and stream data sheets that work with no signal
          </AppText>
        </View>
        <Card>
          {signedOutReason && <Banner tone="neutral" message={signedOutReason} />}
          {!isOnline && <Banner icon="cloud-off-outline" message="Connect to sign in." />}
          {isOnline && error && <Banner tone="error" message={getUserMessage(error)} />}
          <FormTextField
            control={control}
            name="email"
            label="Email"
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <View>
            <FormTextField
              control={control}
              name="password"
              label="Password"
              secureTextEntry={!isPasswordVisible}
              autoComplete="current-password"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="go"
              onSubmitEditing={() => submitCredentials()}
            />
            <CheckboxRow label="Show password" isChecked={isPasswordVisible} onChange={setIsPasswordVisible} />
          </View>
          <Button label="Sign in" isBusy={isPending} onPress={() => submitCredentials()} />
        </Card>
        <AppText variant="caption" color="onHeaderSecondary" style={styles.centeredText}>
          For an account or a new password, ask whoever runs your firm’s Sedgeline server.
        </AppText>
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { maxWidth: 440, gap: spacing.lg },
  brand: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl, paddingTop: spacing.xxl },
  centeredText: { textAlign: 'center' },
});
