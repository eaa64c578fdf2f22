import { readConfig } from './config';

test('unset or blank settings serve on loopback only', () => {
  expect(readConfig({})).toEqual({ host: '127.0.0.1', port: 8080 });
  expect(readConfig({ HOST: ' ', PORT: '' })).toEqual({ host: '127.0.0.1', port: 8080 });
});

test('HOST and PORT are read as people type them', () => {
  expect(readConfig({ HOST: '0.0.0.0 ', PORT: ' 3000' })).toEqual({ host: '0.0.0.0', port: 3000 });
});

test.each(['http', '80.5', '-1', '70000'])('PORT=%s is refused by name', PORT => {
  expect(() => readConfig({ PORT })).toThrow('PORT must be a whole number from 0 to 65535');
});
