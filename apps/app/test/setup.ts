import { configure } from '@testing-library/react-native';
import { device, freshDevice } from './device';

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => Object.assign(device, freshDevice()));

const mockDevice = device;

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Nothing is laid out here, so the list is told that it fills a tall screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ ...screen(), height: 60 }),
  };
});

jest.mock('../src/platform/host', () => ({ openHost: async () => mockDevice.host }));
jest.mock('../src/platform/online', () => ({ useOnline: () => mockDevice.online }));
jest.mock('../src/platform/share', () => ({ shareFile: async (file) => void mockDevice.shared.push(file) }));
jest.mock('../src/platform/system-toast', () => ({ systemToast: (message) => mockDevice.toasts.push(message) }));
jest.mock('../src/platform/picture', () => ({ addressOfJpeg: () => ({ uri: 'file:///page.jpg', release() {} }) }));

jest.mock('../src/platform/fonts', () => {
  const font = (weight) =>
    new Uint8Array(
      require('node:fs').readFileSync(
        require.resolve(`@expo-google-fonts/familjen-grotesk/${weight}/FamiljenGrotesk_${weight}.ttf`),
      ),
    );
  return {
    loadFonts: async () => undefined,
    fontBytes: async () => ({ regular: font('400Regular'), semibold: font('600SemiBold'), bold: font('700Bold') }),
  };
});

jest.mock('../src/platform/pick', () => ({
  async pickDocuments() {
    const next = mockDevice.picks.shift() ?? [];
    if (typeof next === 'string') return { files: [], denied: next };
    return { files: next.map(({ name, bytes }) => ({ name, read: async () => bytes })) };
  },
  pickDataFile: async () => mockDevice.picks.shift()?.[0],
}));

jest.mock('../src/platform/reader', () => ({
  ReaderHost: () => null,
  warmReader() {},
  reader: {
    read: (...args) => mockDevice.reader.read(...args),
    pages: async (...args) => mockDevice.reader?.pages(...args) ?? [],
    render: (...args) => mockDevice.reader.render(...args),
  },
}));
