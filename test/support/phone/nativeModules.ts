// Only the native half of each phone library is replaced. Its JavaScript, with
// all its checks on what it is given, runs as it does on a phone.

const emitter = () => ({addListener: jest.fn(), removeListeners: jest.fn()});
const answers = (value?: unknown) => jest.fn().mockResolvedValue(value);

const checkPermission = answers('denied');
const requestPermission = answers('blocked');
const forEachPermission = (ask: jest.Mock) => async (names: string[]) =>
  Object.fromEntries(
    await Promise.all(names.map(async name => [name, await ask(name)])),
  );

const notificationSettings = {authorizationStatus: 1, android: {alarm: 1}};

export const nativeModules = {
  NotifeeApiModule: {
    ...emitter(),
    ANDROID_API_LEVEL: 36,
    cancelAllNotifications: answers(),
    cancelTriggerNotifications: answers(),
    createChannel: answers(),
    createTriggerNotification: answers(),
    displayNotification: answers(),
    getInitialNotification: answers(null),
    getNotificationSettings: answers(notificationSettings),
    requestPermission: answers(notificationSettings),
  },
  RNCClipboard: {...emitter(), setString: jest.fn()},
  RNCNetInfo: {
    ...emitter(),
    configure: jest.fn(),
    getCurrentState: answers({type: 'wifi', isConnected: true}),
  },
  RNDatePicker: emitter(),
  RNFusedLocation: {...emitter(), getCurrentPosition: jest.fn()},
  RNMapsAirModule: {},
  RNPermissions: {
    check: checkPermission,
    checkMultiple: forEachPermission(checkPermission),
    request: requestPermission,
    requestMultiple: forEachPermission(requestPermission),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: answers(false),
    open: answers({success: true}),
  },
};
