import { Platform } from 'react-native';

import { serverAddress } from '@/lib/server-address';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['release', 'android', 'https://checker.example/', 'https://checker.example'],
  ['release', 'android', 'http://checker.example', null],
  ['release', 'ios', 'http://localhost:4000', null],
  ['release', 'web', 'http://localhost:4000', 'http://localhost:4000'],
  ['release', 'web', 'http://localhost.checker.example', null],
  ['release', 'web', 'http://localhost:4000@checker.example', null],
  ['development', 'android', ' http://laptop.example:4000 ', 'http://laptop.example:4000'],
  ['development', 'android', '', null],
])('a %s build on %s given "%s" uses %s', (build, platform, setting, expected) => {
  jest.replaceProperty(globalThis, '__DEV__', build === 'development');
  jest.replaceProperty(Platform, 'OS', platform);
  process.env.EXPO_PUBLIC_API_URL = setting;
  expect(serverAddress()).toBe(expected);
});
