import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { SignOutReason } from '../../lib/accounts/createSession';
import { normalizeEmail, validateEmail } from '../../lib/accounts/signInInput';
import { useSession } from '../../lib/accounts/useSession';
import { describeApiError } from '../../lib/api/apiFailure';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { spacing } from '../../lib/theme/tokens';
import { useSingleSubmit } from '../app/useSingleSubmit';
import { ActionButton } from '../ui/ActionButton';
import { BrandMark } from '../ui/BrandMark';
import { FormTextInput } from '../ui/FormFields';
import { ListCard } from '../ui/ListCard';
import { ListItem, type ListItemProps } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

const BENEFITS: ListItemProps[] = [
  {
    title: 'Understand every reading',
    subtitle: 'Clear feedback, even offline',
    icon: 'water',
    tone: 'brand',
  },
  {
    title: 'Eat the food you know',
    subtitle: 'From oatmeal to roti and laksa',
    icon: 'restaurant',
    tone: 'food',
  },
  {
    title: 'Build habits in 16 weeks',
    subtitle: 'One short lesson a week',
    icon: 'book',
    tone: 'activity',
  },
];

const SIGN_OUT_NOTICES: Record<SignOutReason, { title: string; message: string }> = {
  expired: {
    title: 'Please sign in again',
    message: 'Your entries are safe. Any that were waiting will sync once you are back in.',
  },
  deleted: {
    title: 'Your account is deleted',
    message:
      'Your records are gone from this phone. If you paid in an app store, end the subscription there too.',
  },
};

interface EmailStepProps {
  initialEmail: string;
  signOutReason?: SignOutReason;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  signOutReason,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const session = useSession();
  const { isNarrow } = useTheme();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { email: initialEmail },
  });
  const requestError = formState.errors.root?.message;

  const submitEmail = useSingleSubmit(
    handleSubmit(async (values) => {
      const email = normalizeEmail(values.email);
      try {
        await session.requestCode(email);
        onCodeSent(email);
      } catch (error) {
        setError('root', { message: describeApiError(error) });
      }
    }),
  );

  // With large text the benefits fill two screens, so they follow the field.
  const benefits = !signOutReason && (
    <ListCard>
      {BENEFITS.map((benefit) => (
        <ListItem key={benefit.title} {...benefit} />
      ))}
    </ListCard>
  );

  return (
    <PageContainer
      header="none"
      footer={
        <>
          {requestError && <Notice tone="danger" message={requestError} />}
          <ActionButton
            label={requestError ? 'Try again' : 'Send me a code'}
            isLoading={formState.isSubmitting}
            onPress={submitEmail}
          />
        </>
      }
    >
      <Stack align="center" justify="center" style={styles.brand}>
        <BrandMark />
        <StyledText variant="display" role="heading" maxScale={1.2}>
          Steadyleaf
        </StyledText>
        <StyledText color="textSecondary" align="center">
          Small steps to steadier blood sugar, with a coach at your side.
        </StyledText>
      </Stack>
      <Stack gap="lg">
        {signOutReason && <Notice {...SIGN_OUT_NOTICES[signOutReason]} />}
        {!isNarrow && benefits}
        <FormTextInput
          control={control}
          name="email"
          rules={{ validate: validateEmail }}
          label="Your e-mail"
          hint="New or returning: no password needed."
          placeholder={isNarrow ? undefined : 'name@example.com'}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={submitEmail}
        />
        {isNarrow && benefits}
      </Stack>
    </PageContainer>
  );
}

const styles = StyleSheet.create({ brand: { flexGrow: 1, paddingVertical: spacing.md } });
