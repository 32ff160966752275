import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync } from '@testing-library/react-native';

// The automatic cleanup yields first, which lets FlashList update outside act().
afterEach(cleanupAsync);
