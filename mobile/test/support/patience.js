import { configure } from '@testing-library/react-native';

// Screens wait for a real server, perhaps on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
