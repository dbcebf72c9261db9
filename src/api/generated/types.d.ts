// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export type RequestCodeApiResponse = /** status 200 OK */ SentCode;
export type VerifyCodeApiResponse = /** status 200 OK */ SignIn;
export type RefreshTokensApiResponse = /** status 200 OK */ TokenPair;
export type SignOutApiResponse = unknown;
export type UploadMediaApiResponse = /** status 201 Created */ Media;
export type DownloadMediaApiResponse = /** status 200 undefined */ Blob;
export type DownloadThumbnailApiResponse = /** status 200 undefined */ Blob;
export type ListNotificationsApiResponse =
  /** status 200 OK */ NotificationPage;
export type CountUnreadNotificationsApiResponse = /** status 200 OK */ Count;
export type MarkNotificationsReadApiResponse = unknown;
export type RegisterPushTokenApiResponse = unknown;
export type GetAboutApiResponse = /** status 200 OK */ About;
export type CheckHealthApiResponse = unknown;
export type CheckReadinessApiResponse = unknown;
export type GetTranslationApiResponse = /** status 200 OK */ Translation;
export type GetAccountApiResponse = /** status 200 OK */ Account;
export type UpdateAccountApiResponse = /** status 200 OK */ Account;
export type FindNearestCityApiResponse = /** status 200 OK */ City;
export type ListBlockedMembersApiResponse =
  /** status 200 OK */ MemberSummaryPage;
export type BlockMemberApiResponse = unknown;
export type UnblockMemberApiResponse = unknown;
export type SentCode = {
  recipient: string;
  resendAfterSeconds: number;
};
export type FieldIssue = {
  code: string;
  limit: any;
};
export type Error = {
  code: string;
  message: string;
  fields: {
    [key: string]: FieldIssue;
  };
  details: {
    [key: string]: any;
  };
};
export type CodeRequest = {
  phone?: string;
  country?: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  email?: string;
  language?: "tr" | "az" | "ru" | "en";
};
export type Account = {
  id: string;
  name: string | null;
  title: string;
  photoUrl: string | null;
  country:
    | ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N" | null)
    | ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N" | null);
  city: string | null;
  companyId: string | null;
  companyName: string | null;
  verified: boolean;
  expertType:
    | ("customs_broker" | "trade_consultant" | "translator" | "other" | null)
    | ("customs_broker" | "trade_consultant" | "translator" | "other" | null);
  isDeleted: boolean;
  sectors: (
    | "textiles"
    | "apparel"
    | "leather"
    | "food"
    | "agriculture"
    | "construction"
    | "metals"
    | "machinery"
    | "automotive"
    | "chemicals"
    | "plastics"
    | "energy"
    | "mining"
    | "furniture"
    | "electronics"
    | "medical"
    | "cosmetics"
    | "packaging"
    | "logistics"
    | "tourism"
    | "software"
    | "business_services"
  )[];
  companyRole: ("admin" | "member" | null) | ("admin" | "member" | null);
  createdAt: string;
  phone: string | null;
  email: string | null;
  language: "tr" | "az" | "ru" | "en";
  baseCurrency:
    "TRY" | "AZN" | "KZT" | "UZS" | "KGS" | "TMT" | "RUB" | "EUR" | "USD";
  mutedCategories: (
    | "requests"
    | "offers"
    | "messages"
    | "calls"
    | "connections"
    | "community"
    | "account"
  )[];
  roles: ("member" | "company_admin" | "expert" | "moderator")[];
  isOnboarded: boolean;
};
export type SignIn = {
  accessToken: string;
  refreshToken: string;
  user: Account;
};
export type CodeVerification = {
  phone?: string;
  country?: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  email?: string;
  language?: "tr" | "az" | "ru" | "en";
  code: string;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type Media = {
  id: string;
  url: string;
  thumbnailUrl: string | null;
  fileName: string;
  mimeType: string;
  size: number;
  width: number | null;
  height: number | null;
  durationSeconds: number | null;
};
export type Upload = {
  purpose:
    | "avatar"
    | "logo"
    | "cover"
    | "product_photo"
    | "request_attachment"
    | "verification_document"
    | "certificate"
    | "message_image"
    | "message_file"
    | "voice_note"
    | "post_photo"
    | "post_video";
  file: Blob;
};
export type Notification = {
  id: string;
  kind: string;
  category:
    | "requests"
    | "offers"
    | "messages"
    | "calls"
    | "connections"
    | "community"
    | "account";
  title: string;
  body: string;
  link: string;
  readAt: string | null;
  createdAt: string;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
};
export type Count = {
  count: number;
};
export type NotificationRead = {
  id?: string;
  link?: string;
};
export type PushToken = {
  token: string;
};
export type About = {
  termsUrl: string;
  privacyUrl: string;
  supportEmail: string;
};
export type Translation = {
  language: "tr" | "az" | "ru" | "en";
  texts: {
    [key: string]: string;
  };
  hasChangedNumbers: boolean;
};
export type AccountUpdate = {
  name?: string;
  title?: string;
  photoId?: string | null;
  country?: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city?: string;
  lat?: number | null;
  lng?: number | null;
  sectors?: (
    | "textiles"
    | "apparel"
    | "leather"
    | "food"
    | "agriculture"
    | "construction"
    | "metals"
    | "machinery"
    | "automotive"
    | "chemicals"
    | "plastics"
    | "energy"
    | "mining"
    | "furniture"
    | "electronics"
    | "medical"
    | "cosmetics"
    | "packaging"
    | "logistics"
    | "tourism"
    | "software"
    | "business_services"
  )[];
  language?: "tr" | "az" | "ru" | "en";
  baseCurrency?:
    "TRY" | "AZN" | "KZT" | "UZS" | "KGS" | "TMT" | "RUB" | "EUR" | "USD";
  mutedCategories?: (
    | "requests"
    | "offers"
    | "messages"
    | "calls"
    | "connections"
    | "community"
    | "account"
  )[];
};
export type City = {
  name: string;
  country: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  lat: number;
  lng: number;
};
export type Position = {
  lat: number;
  lng: number;
};
export type MemberSummary = {
  id: string;
  name: string | null;
  title: string;
  photoUrl: string | null;
  country:
    | ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N" | null)
    | ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N" | null);
  city: string | null;
  companyId: string | null;
  companyName: string | null;
  verified: boolean;
  expertType:
    | ("customs_broker" | "trade_consultant" | "translator" | "other" | null)
    | ("customs_broker" | "trade_consultant" | "translator" | "other" | null);
  isDeleted: boolean;
};
export type MemberSummaryPage = {
  items: MemberSummary[];
  nextCursor: string | null;
};
