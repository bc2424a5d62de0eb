export { RootLayout as default } from '../components/app/RootLayout';
export { CrashScreen as ErrorBoundary } from '../components/app/CrashScreen';
