/**
 * Every screen, with what it must be told.
 * @typedef {{
 *   Tabs: { screen: 'Today' } | undefined,
 *   Today: undefined, Week: undefined, Account: undefined,
 *   Day: { date: string },
 *   StopDetail: { stopId: string, readOnly?: boolean },
 *   Camera: { stopId: string, phase: import('../rules/forms.js').Phase, forExtra?: boolean },
 *   Photo: { stopId: string, photoId: string, readOnly?: boolean },
 *   Note: { stopId: string },
 *   ExtraWork: { stopId: string, takenPhotoId?: string },
 *   Skip: { stopId: string },
 *   Hours: undefined,
 *   SyncQueue: undefined,
 *   ChangePassword: undefined,
 * }} Routes
 */

/**
 * @template {keyof Routes} Name
 * @typedef {{
 *   route: import('@react-navigation/native').RouteProp<Routes, Name>,
 *   navigation: import('@react-navigation/native-stack').NativeStackNavigationProp<Routes, Name>,
 * }} ScreenProps
 */

export {};
