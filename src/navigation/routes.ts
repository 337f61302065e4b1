import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Rank} from '@/api/generated';

/** Opens a form on the contents of an action in "Not sent". */
interface FailedActionParams {
  failedActionId?: string;
}

export type RootStackParamList = {
  Map: {selectedRestroomId?: string} | undefined;
  Track: undefined;
  RestroomDetail: {restroomId: string};
  /** Edits `restroomId`; without it, adds a pin. */
  RestroomForm: ({restroomId?: string} & FailedActionParams) | undefined;
  NoteForm: {restroomId: string} & FailedActionParams;
  StoryForm: ({restroomId?: string} & FailedActionParams) | undefined;
  SignIn: undefined;
  DisplayName: undefined;
  Profile: undefined;
  Promotion: {rank: Rank};
  MyRestrooms: undefined;
  MyStories: undefined;
  FailedActions: undefined;
  BlockedUsers: undefined;
  Watches: undefined;
  ModerationQueue: undefined;
  About: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
