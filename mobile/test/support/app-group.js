import { Directory, Paths } from 'expo-file-system';

/** Gives each test of the block the empty folder that iOS shares between app and extension. */
export function withAppGroup() {
  const container = new Directory(Paths.document, 'app-group');
  let granted;
  beforeEach(() => {
    container.create();
    granted = jest.spyOn(Paths, 'appleSharedContainers', 'get');
    granted.mockReturnValue({ 'group.org.urlsafetychecker.app': container });
  });
  afterEach(() => {
    granted.mockRestore();
    container.delete();
  });

  return {
    /** The text of each file in the folder, by name. */
    files() {
      const files = new Directory(container, 'handover').list();
      return Object.fromEntries(files.map((file) => [file.name, file.textSync()]));
    },
  };
}
