import { Redirect } from 'expo-router';

import { useUserId } from '@/features/session/session.store';

export default function Start() {
  return <Redirect href={useUserId() ? '/check' : '/sign-in'} />;
}
