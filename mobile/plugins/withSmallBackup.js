const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_END = '    return super.application(application, didFinishLaunchingWithOptions:';

// A folder that is made again loses the mark, so it is set each time the app leaves the screen.
const AT_LAUNCH = `    keepFilesOutOfBackup()
    _ = NotificationCenter.default.addObserver(
      forName: UIApplication.didEnterBackgroundNotification, object: nil, queue: nil
    ) { _ in keepFilesOutOfBackup() }

`;

const DEFINITION = `
private func keepFilesOutOfBackup() {
  let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
  let entries = try? FileManager.default.contentsOfDirectory(at: documents, includingPropertiesForKeys: nil)
  for var entry in entries ?? [] {
    var values = URLResourceValues()
    values.isExcludedFromBackup = true
    try? entry.setResourceValues(values)
  }
}
`;

/**
 * Apple forbids backing up what can be downloaded again, and expo-file-system has no call for that.
 * Unsent photos stay out too: AsyncStorage leaves out their queue, so nothing would send or remove
 * restored ones.
 */
module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    const { contents } = delegate.modResults;
    if (contents.includes(DEFINITION)) return delegate;
    if (!contents.includes(LAUNCH_END)) throw new Error('AppDelegate.swift has an unknown shape.');
    delegate.modResults.contents =
      contents.replace(LAUNCH_END, AT_LAUNCH + LAUNCH_END) + DEFINITION;
    return delegate;
  });
