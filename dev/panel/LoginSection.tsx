import {skipToken, useMutation, useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {InfoRow} from '../../src/components/content/InfoRow';
import {CheckMark} from '../../src/components/forms/CheckMark';
import {Avatar} from '../../src/components/people/Avatar';
import {useServices} from '../../src/hooks/useServices';
import {useSession} from '../../src/store/session';
import {logins, type Login} from '../demo/logins';
import {signInAs} from '../signInAs';
import {Section} from './Section';

export function LoginSection(): ReactElement {
  const {api} = useServices();
  const {token} = useSession();
  const {data: me} = useQuery({
    queryKey: ['me', token],
    queryFn: token ? () => api.call('getMe', {}, {token}) : skipToken,
    retry: false,
  });
  const switchTo = useMutation({
    mutationFn: (login: Login) => signInAs(api, login),
  });

  return (
    <Section title="Login" error={switchTo.error}>
      <View role="radiogroup" aria-label="Login">
        {logins.map(login => (
          <InfoRow
            key={login.email}
            role="radio"
            aria-checked={login.email === me?.email}
            title={login.name}
            subtitle={login.role}
            leading={<Avatar avatarId={login.avatarId} size={36} />}
            trailing={<CheckMark checked={login.email === me?.email} />}
            onPress={() => switchTo.mutate(login)}
          />
        ))}
      </View>
    </Section>
  );
}
