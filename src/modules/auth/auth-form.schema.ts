import * as v from 'valibot';

const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('Enter your e-mail address.'),
  v.rfcEmail('Enter an e-mail address like name@example.com.'),
);

export const signInSchema = v.object({
  email: emailSchema,
  password: v.pipe(v.string(), v.nonEmpty('Enter your password.')),
});

export type SignInValues = v.InferOutput<typeof signInSchema>;

export const resetPasswordSchema = v.object({ email: emailSchema });

export type ResetPasswordValues = v.InferOutput<typeof resetPasswordSchema>;
