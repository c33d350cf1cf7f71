import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { signIn } from '../api/auth.ts';
import { Problem } from '../components/Problem.tsx';
import { fieldText } from '../format.ts';

export function SignIn(): ReactElement {
  const attempt = useMutation({
    mutationFn: (form: FormData) =>
      signIn({ email: fieldText(form, 'email'), password: fieldText(form, 'password') }),
  });

  return (
    <main className="narrow">
      <h1 className="brand">
        Railside <small>Console</small>
      </h1>
      <form
        className="card stack"
        onSubmit={(event) => {
          event.preventDefault();
          if (!attempt.isPending) attempt.mutate(new FormData(event.currentTarget));
        }}
      >
        <label>
          Email
          <input name="email" type="email" autoComplete="username" required autoFocus />
        </label>
        <label>
          Password
          <input name="password" type="password" autoComplete="current-password" required />
        </label>
        <Problem error={attempt.error} attempt="form" />
        <button className="primary" aria-disabled={attempt.isPending}>
          Sign in
        </button>
      </form>
    </main>
  );
}
