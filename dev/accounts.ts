import type { SignedIn, User, UserChange } from '@mendlane/domain';
import { createApiClient, type ApiClient, type Endpoint } from './api-client';

/** Someone who is signed in, and calls the API as themselves. */
export type Person = ApiClient & SignedIn;

export interface Service extends Endpoint {
  /** Reads the next sign-in code from that address's mail. */
  nextCode: (email: string) => Promise<string>;
}

export async function signIn(
  service: Service,
  email: string,
  deviceName?: string,
): Promise<Person> {
  const visitor = createApiClient(service);
  await visitor.post('/auth/code', { email });
  const code = await service.nextCode(email);
  const session = await visitor.post<SignedIn>('/auth/verify', { email, code, deviceName });
  return { ...session, ...createApiClient(service, session.token) };
}

export type Profile = UserChange & { email: string };

export async function signUp(
  service: Service,
  { email, ...profile }: Profile,
  deviceName?: string,
): Promise<Person> {
  const person = await signIn(service, email, deviceName);
  return { ...person, user: await person.patch<User>('/me', profile) };
}
