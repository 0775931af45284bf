import type {components} from './generated/schema';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type ApiErrorBody = Schemas['ApiError'];
export type Basemap = Schemas['Basemap'];
export type Credentials = Schemas['Session'];
export type Guide = Schemas['Guide'];
export type GuidePlace = Schemas['GuidePlace'];
export type GuideSummary = Schemas['GuideSummary'];
export type Invite = Schemas['Invite'];
export type InvitePreview = Schemas['InvitePreview'];
export type MapColour = Schemas['MapColour'];
export type MapContent = Schemas['MapContent'];
export type MapKind = Schemas['MapKind'];
export type Member = Schemas['Member'];
export type Ping = Schemas['Ping'];
export type Place = Schemas['Place'];
export type PlaceMap = Schemas['Map'];
export type ReverseResult = Schemas['ReverseResult'];
export type SearchResult = Schemas['SearchResult'];
export type ServerErrorCode = Schemas['ErrorCode'];
export type SocialProvider = Schemas['SocialProvider'];
export type SocketMessage = Schemas['SocketMessage'];
export type Visibility = Schemas['Visibility'];
