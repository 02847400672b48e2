import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useRef } from 'react';
import * as v from 'valibot';

import { Button, Field, TextBox } from '../../components';
import { useServices } from '../../hooks/useServices';
import type { RootParams } from '../../navigation/routes';
import { useRequestSignInCodeMutation } from '../../api';
import { SECOND_MS } from '../../utils/dates';
import { describeError } from '../../api/errors';
import { createFormikValidator } from '../../utils/forms';
import { signInSchema } from './signInSchema';

export function EmailForm() {
  const navigation = useNavigation();
  const { clock } = useServices();
  const [requestCode, request] = useRequestSignInCodeMutation();
  const lastSent = useRef<RootParams['CodeEntry'] | null>(null);

  const form = useFormik({
    initialValues: { email: '' },
    validate: createFormikValidator(signInSchema),
    async onSubmit(values) {
      const { email } = v.parse(signInSchema, values);
      // A parent who went back from the code screen returns to the code that was just sent.
      if (
        lastSent.current?.email !== email ||
        lastSent.current.resendAt <= clock.now()
      ) {
        const { data } = await requestCode({ signInCodeRequest: { email } });
        if (!data) {
          return;
        }
        lastSent.current = {
          email,
          resendAt: clock.now() + data.resendAfterSec * SECOND_MS,
        };
      }
      navigation.navigate('CodeEntry', lastSent.current);
    },
  });

  const typedEmail = v.safeParse(signInSchema, form.values);
  const validationError = form.submitCount > 0 ? form.errors.email : undefined;
  return (
    <>
      <Field
        label="Email"
        error={
          validationError ?? (request.error && describeError(request.error))
        }
      >
        <TextBox
          aria-label="Email"
          icon="email-outline"
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          hasError={validationError !== undefined}
          value={form.values.email}
          onChangeText={form.handleChange('email')}
          onSubmitEditing={form.submitForm}
        />
      </Field>
      <Button
        label="Email me a code"
        isLoading={request.isLoading}
        onPress={form.submitForm}
      />
      {typedEmail.success && (
        <Button
          variant="plain"
          label="I already have a code"
          onPress={() =>
            navigation.navigate('CodeEntry', {
              email: typedEmail.output.email,
              resendAt: 0,
            })
          }
        />
      )}
    </>
  );
}
