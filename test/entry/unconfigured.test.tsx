import '../native/support/mockNativeLibraries';
import {expect, jest, test} from '@jest/globals';
import {render, screen} from '@testing-library/react-native';
import {loadRootComponent} from './support/loadRootComponent';

// Mocked so that the test still passes once a venue fills in the file.
jest.mock('../../firebase.config.json', () => ({apiKey: '', projectId: ''}));

test('a build without Firebase settings names the file to fill in', () => {
  const RootComponent = loadRootComponent();

  render(<RootComponent />);

  expect(screen.getByText('This build has no venue')).toBeVisible();
  expect(screen.getByText(/firebase\.config\.json/)).toBeVisible();
});
