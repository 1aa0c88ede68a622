// Starts the API, Metro for a phone's development build, and the browser preview.
import concurrently from 'concurrently';

const lanHost = process.env.DEV_HOST;
const apiHost = lanHost ?? '127.0.0.1';

const expoEnvironment = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://${apiHost}:8000`,
};

const { result } = concurrently(
  [
    { name: 'api', command: 'poetry -C server run python ../dev/server/main.py' },
    {
      name: 'phone',
      command: `expo start --dev-client --port 8081 ${lanHost ? '' : '--localhost'}`,
      env: { ...expoEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
    },
    {
      name: 'preview',
      command: 'expo start dev/preview --web --port 8082 --localhost',
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

// concurrently has already printed which command exited, and with what code.
result.catch(() => {
  process.exitCode = 1;
});
