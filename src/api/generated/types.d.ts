// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export type RequestCodeApiResponse = /** status 200 OK */ SentCode;
export type VerifyCodeApiResponse = /** status 200 OK */ SignIn;
export type RefreshTokensApiResponse = /** status 200 OK */ TokenPair;
export type SignOutApiResponse = unknown;
export type ListCallsApiResponse = /** status 200 OK */ CallPage;
export type GetCallPermissionApiResponse = /** status 200 OK */ CallPermission;
export type ListMembersApiResponse = /** status 200 OK */ MemberSummaryPage;
export type ListCompaniesApiResponse = /** status 200 OK */ CompanyCardPage;
export type CreateCompanyApiResponse = /** status 201 Created */ ShowcaseRead;
export type ListProductsApiResponse = /** status 200 OK */ CatalogueProductPage;
export type CreateProductApiResponse = /** status 201 Created */ Product;
export type ListSavedProductsApiResponse =
  /** status 200 OK */ CatalogueProductPage;
export type GetSavedProductIdsApiResponse =
  /** status 200 OK */ SavedProductIds;
export type SaveProductApiResponse = unknown;
export type UnsaveProductApiResponse = unknown;
export type GetCompanyApiResponse = /** status 200 OK */ ShowcaseRead;
export type UpdateCompanyApiResponse = /** status 200 OK */ ShowcaseRead;
export type ListTeamMembersApiResponse = /** status 200 OK */ TeamMemberPage;
export type ChangeTeamRoleApiResponse = /** status 200 OK */ TeamMember;
export type RemoveTeamMemberApiResponse = unknown;
export type InviteTeamMemberApiResponse =
  /** status 201 Created */ TeamInvitation;
export type ListSentTeamInvitationsApiResponse =
  /** status 200 OK */ TeamInvitationPage;
export type ListReceivedTeamInvitationsApiResponse =
  /** status 200 OK */ TeamInvitationPage;
export type AcceptTeamInvitationApiResponse = /** status 200 OK */ ShowcaseRead;
export type DeclineTeamInvitationApiResponse = unknown;
export type CancelTeamInvitationApiResponse = unknown;
export type GetBusinessCardApiResponse = /** status 200 OK */ BusinessCard;
export type ListConnectionsApiResponse = /** status 200 OK */ MemberSummaryPage;
export type InviteConnectionApiResponse = /** status 200 OK */ Connection;
export type ListConnectionInvitationsApiResponse =
  /** status 200 OK */ MemberSummaryPage;
export type GetConnectionCountsApiResponse =
  /** status 200 OK */ ConnectionCounts;
export type AcceptConnectionApiResponse = /** status 200 OK */ Connection;
export type DeclineConnectionApiResponse = unknown;
export type CancelConnectionApiResponse = unknown;
export type RemoveConnectionApiResponse = unknown;
export type DownloadOfferRecordApiResponse = /** status 200 undefined */ Blob;
export type GetDeletionPreviewApiResponse =
  /** status 200 OK */ DeletionPreview;
export type DeleteAccountApiResponse = unknown;
export type GetAccountApiResponse = /** status 200 OK */ Account;
export type UpdateAccountApiResponse = /** status 200 OK */ Account;
export type ListExpertsApiResponse = /** status 200 OK */ ExpertSummaryPage;
export type GetExpertApiResponse = /** status 200 OK */ Expert;
export type GetOwnExpertProfileApiResponse =
  /** status 200 OK */ OwnExpertProfile;
export type SaveExpertProfileApiResponse = /** status 200 OK */ ExpertCase;
export type DeleteExpertProfileApiResponse = unknown;
export type ListPostsApiResponse = /** status 200 OK */ PostPage;
export type CreatePostApiResponse = /** status 201 Created */ Post;
export type GetPostApiResponse = /** status 200 OK */ Post;
export type DeletePostApiResponse = unknown;
export type ListStoriesApiResponse = /** status 200 OK */ StoryRow;
export type MarkStorySeenApiResponse = unknown;
export type UploadMediaApiResponse = /** status 201 Created */ Media;
export type DownloadMediaApiResponse = /** status 200 undefined */ Blob;
export type DownloadThumbnailApiResponse = /** status 200 undefined */ Blob;
export type ListConversationsApiResponse =
  /** status 200 OK */ ConversationPage;
export type CountUnreadMessagesApiResponse = /** status 200 OK */ Count;
export type GetChatApiResponse = /** status 200 OK */ Chat;
export type ListMessagesApiResponse = /** status 200 OK */ MessagePage;
export type MarkConversationReadApiResponse = unknown;
export type GetMessageApiResponse = /** status 200 OK */ Message;
export type GetQueueCountsApiResponse = /** status 200 OK */ QueueCounts;
export type ListVerificationCasesApiResponse =
  /** status 200 OK */ VerificationQueueItemPage;
export type GetVerificationCaseApiResponse =
  /** status 200 OK */ VerificationCase;
export type DecideVerificationCaseApiResponse = unknown;
export type RevokeVerificationApiResponse = unknown;
export type ListCertificateCasesApiResponse =
  /** status 200 OK */ CertificateQueueItemPage;
export type GetCertificateCaseApiResponse =
  /** status 200 OK */ CertificateCase;
export type DecideCertificateCaseApiResponse = unknown;
export type RevokeCertificationApiResponse = unknown;
export type ListOrganisationCasesApiResponse =
  /** status 200 OK */ OrganisationQueueItemPage;
export type GetOrganisationCaseApiResponse =
  /** status 200 OK */ OrganisationCaseRead;
export type DecideOrganisationCaseApiResponse = unknown;
export type ListReportCasesApiResponse =
  /** status 200 OK */ ReportQueueItemPage;
export type GetReportCaseApiResponse = /** status 200 OK */ ReportCase;
export type DecideReportCaseApiResponse = unknown;
export type ListSuspendedMembersApiResponse =
  /** status 200 OK */ SuspendedMemberPage;
export type SuspendMemberApiResponse = unknown;
export type LiftSuspensionApiResponse = unknown;
export type ListDecisionsApiResponse =
  /** status 200 OK */ ModerationDecisionPage;
export type ListNotificationsApiResponse =
  /** status 200 OK */ NotificationPage;
export type CountUnreadNotificationsApiResponse = /** status 200 OK */ Count;
export type MarkNotificationsReadApiResponse = unknown;
export type RegisterPushTokenApiResponse = unknown;
export type GetAboutApiResponse = /** status 200 OK */ About;
export type CheckHealthApiResponse = unknown;
export type CheckReadinessApiResponse = unknown;
export type ListOrganisationsApiResponse =
  /** status 200 OK */ OrganisationSummaryPage;
export type CreateOrganisationApiResponse =
  /** status 201 Created */ OrganisationRead;
export type ListMembershipsApiResponse = /** status 200 OK */ OwnMembershipPage;
export type GetOrganisationApiResponse = /** status 200 OK */ OrganisationRead;
export type UpdateOrganisationApiResponse =
  /** status 200 OK */ OrganisationRead;
export type ListOrganisationMembersApiResponse =
  /** status 200 OK */ OrganisationMemberPage;
export type ChangeOrganisationRoleApiResponse = unknown;
export type RemoveOrganisationMemberApiResponse = unknown;
export type ListJoinRequestsApiResponse =
  /** status 200 OK */ MemberSummaryPage;
export type RequestMembershipApiResponse = unknown;
export type CancelJoinRequestApiResponse = unknown;
export type ApproveJoinRequestApiResponse = unknown;
export type DeclineJoinRequestApiResponse = unknown;
export type GetProductApiResponse = /** status 200 OK */ Product;
export type UpdateProductApiResponse = /** status 200 OK */ Product;
export type DeleteProductApiResponse = unknown;
export type ListCompanyProductsApiResponse =
  /** status 200 OK */ ProductSummaryPage;
export type GetRatesApiResponse = /** status 200 OK */ CurrentRates;
export type GetRateHistoryApiResponse = /** status 200 OK */ RateHistory;
export type CreateReportApiResponse = /** status 201 Created */ Report;
export type ListOwnRequestsApiResponse =
  /** status 200 OK */ TradeRequestSummaryPage;
export type CreateRequestApiResponse = /** status 201 Created */ RequestState;
export type ListIncomingRequestsApiResponse =
  /** status 200 OK */ TradeRequestSummaryPage;
export type CountPendingTradeActionsApiResponse =
  /** status 200 OK */ PendingActionCounts;
export type EstimateReachApiResponse = /** status 200 OK */ Reach;
export type GetRequestApiResponse = /** status 200 OK */ TradeRequest;
export type UpdateRequestApiResponse = /** status 200 OK */ RequestState;
export type DeleteDraftApiResponse = unknown;
export type CloseRequestApiResponse = /** status 200 OK */ RequestState;
export type ExtendRequestApiResponse = /** status 200 OK */ RequestState;
export type RepeatRequestApiResponse = /** status 201 Created */ RequestState;
export type MarkRequestSeenApiResponse = unknown;
export type DismissRequestApiResponse = unknown;
export type RestoreRequestApiResponse = unknown;
export type SubmitOfferApiResponse = /** status 201 Created */ OfferState;
export type ListOwnOffersApiResponse = /** status 200 OK */ OfferEntryPage;
export type GetOfferApiResponse = /** status 200 OK */ Offer;
export type CounterOfferApiResponse = /** status 201 Created */ OfferState;
export type AcceptOfferApiResponse = /** status 200 OK */ OfferState;
export type RejectOfferApiResponse = /** status 200 OK */ OfferState;
export type WithdrawOfferApiResponse = /** status 200 OK */ OfferState;
export type GetTranslationApiResponse = /** status 200 OK */ Translation;
export type FindNearestCityApiResponse = /** status 200 OK */ City;
export type ListBlockedMembersApiResponse =
  /** status 200 OK */ MemberSummaryPage;
export type BlockMemberApiResponse = unknown;
export type UnblockMemberApiResponse = unknown;
export type GetVerificationApiResponse = /** status 200 OK */ Verification;
export type SubmitVerificationApiResponse = /** status 200 OK */ Verification;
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
export type Call = {
  id: string;
  kind: "voice" | "video";
  state: "ringing" | "active" | "ended" | "missed" | "declined";
  isOutgoing: boolean;
  wasBusy: boolean;
  peer: MemberSummary;
  startedAt: string;
  endedAt: string | null;
  durationSeconds: number;
};
export type CallPage = {
  items: Call[];
  nextCursor: string | null;
};
export type CallPermission = {
  refusal:
    | ("callee_unavailable" | "blocked" | "call_needs_contact" | null)
    | ("callee_unavailable" | "blocked" | "call_needs_contact" | null);
};
export type MemberSummaryPage = {
  items: MemberSummary[];
  nextCursor: string | null;
};
export type CompanyCard = {
  id: string;
  name: string;
  logoUrl: string | null;
  country: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city: string;
  verified: boolean;
  activeProductCount: number;
};
export type CompanyCardPage = {
  items: CompanyCard[];
  nextCursor: string | null;
};
export type Showcase = {
  id: string;
  name: string;
  logoUrl: string | null;
  country: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city: string;
  verified: boolean;
  activeProductCount: number;
  coverUrl: string | null;
  description: string;
  sourceLang: "tr" | "az" | "ru" | "en";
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
  exportCountries: ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N")[];
  awardedDealCount: number;
  verification: "none" | "pending" | "verified" | "rejected";
  verifiedAt: string | null;
  createdAt: string;
  contact: MemberSummary | null;
  viewerRole: ("admin" | "member" | null) | ("admin" | "member" | null);
};
export type ShowcaseRead = {
  id: string;
  name: string;
  logoUrl: string | null;
  country: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city: string;
  verified: boolean;
  activeProductCount: number;
  logoId: string | null;
  coverId: string | null;
  coverUrl: string | null;
  description: string;
  sourceLang: "tr" | "az" | "ru" | "en";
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
  exportCountries: ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N")[];
  awardedDealCount: number;
  verification: "none" | "pending" | "verified" | "rejected";
  verifiedAt: string | null;
  createdAt: string;
  contact: MemberSummary | null;
  viewerRole: ("admin" | "member" | null) | ("admin" | "member" | null);
};
export type CompanyCreate = {
  name: string;
  logoId?: string | null;
  coverId?: string | null;
  description?: string;
  country: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city: string;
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
  clientId?: string;
};
export type CompanySummary = {
  id: string;
  name: string;
  logoUrl: string | null;
  country: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city: string;
  verified: boolean;
};
export type CatalogueProduct = {
  id: string;
  companyId: string;
  title: string;
  thumbnailUrl: string | null;
  moq: string;
  unit:
    | "piece"
    | "set"
    | "kilogram"
    | "tonne"
    | "metre"
    | "square_metre"
    | "cubic_metre"
    | "litre"
    | "box"
    | "pallet"
    | "container_20ft"
    | "container_40ft";
  priceMin: string | null;
  priceMax: string | null;
  currency:
    "TRY" | "AZN" | "KZT" | "UZS" | "KGS" | "TMT" | "RUB" | "EUR" | "USD";
  status: "active" | "hidden" | "removed";
  company: CompanySummary;
};
export type CatalogueProductPage = {
  items: CatalogueProduct[];
  nextCursor: string | null;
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
export type Product = {
  id: string;
  companyId: string;
  title: string;
  thumbnailUrl: string | null;
  moq: string;
  unit:
    | "piece"
    | "set"
    | "kilogram"
    | "tonne"
    | "metre"
    | "square_metre"
    | "cubic_metre"
    | "litre"
    | "box"
    | "pallet"
    | "container_20ft"
    | "container_40ft";
  priceMin: string | null;
  priceMax: string | null;
  currency:
    "TRY" | "AZN" | "KZT" | "UZS" | "KGS" | "TMT" | "RUB" | "EUR" | "USD";
  status: "active" | "hidden" | "removed";
  description: string;
  sourceLang: "tr" | "az" | "ru" | "en";
  photos: Media[];
  sector:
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
    | "business_services";
  hsCode: string | null;
  exportCountries: ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N")[];
  createdAt: string;
  company: CompanyCard;
  contact: MemberSummary | null;
  viewerRole: ("admin" | "member" | null) | ("admin" | "member" | null);
};
export type ProductCreate = {
  title: string;
  description?: string;
  photoIds?: string[];
  sector?:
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
    | "business_services";
  hsCode?: string | null;
  moq: string;
  unit:
    | "piece"
    | "set"
    | "kilogram"
    | "tonne"
    | "metre"
    | "square_metre"
    | "cubic_metre"
    | "litre"
    | "box"
    | "pallet"
    | "container_20ft"
    | "container_40ft";
  priceMin?: string | null;
  priceMax?: string | null;
  currency:
    "TRY" | "AZN" | "KZT" | "UZS" | "KGS" | "TMT" | "RUB" | "EUR" | "USD";
  exportCountries?: ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N")[];
  status?: "active" | "hidden";
  clientId: string;
};
export type SavedProductIds = {
  productIds: string[];
};
export type CompanyUpdate = {
  name?: string;
  logoId?: string | null;
  coverId?: string | null;
  description?: string;
  country?: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city?: string;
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
};
export type TeamMember = {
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
  companyRole: "admin" | "member";
};
export type TeamMemberPage = {
  items: TeamMember[];
  nextCursor: string | null;
};
export type TeamRole = {
  role: "admin" | "member";
};
export type TeamInvitation = {
  id: string;
  company: CompanyCard;
  invitee: MemberSummary;
  inviter: MemberSummary;
  role: "admin" | "member";
  createdAt: string;
};
export type TeamInvitationCreate = {
  userId: string;
  role?: "admin" | "member";
};
export type TeamInvitationPage = {
  items: TeamInvitation[];
  nextCursor: string | null;
};
export type BusinessCard = {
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
  company: CompanyCard | null;
  connectionState: "none" | "sent" | "received" | "connected";
  isBlocked: boolean;
};
export type Connection = {
  id: string;
  fromId: string;
  toId: string;
  status: "pending" | "accepted" | "declined";
  at: string;
};
export type ConnectionCreate = {
  userId: string;
};
export type ConnectionCounts = {
  connected: number;
  received: number;
  sent: number;
};
export type DeletionEffect = {
  type: "company" | "organisation";
  id: string;
  name: string;
  outcome: "continues" | "changes_admin" | "closes";
};
export type DeletionPreview = {
  effects: DeletionEffect[];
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
export type ExpertSummary = {
  userId: string;
  member: MemberSummary;
  type: "customs_broker" | "trade_consultant" | "translator" | "other";
  languages: (
    | "tr"
    | "az"
    | "kk"
    | "uz"
    | "ky"
    | "tk"
    | "ru"
    | "en"
    | "zh"
    | "ar"
    | "fa"
    | "de"
  )[];
  countries: ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N")[];
};
export type ExpertSummaryPage = {
  items: ExpertSummary[];
  nextCursor: string | null;
};
export type Expert = {
  userId: string;
  member: MemberSummary;
  type: "customs_broker" | "trade_consultant" | "translator" | "other";
  languages: (
    | "tr"
    | "az"
    | "kk"
    | "uz"
    | "ky"
    | "tk"
    | "ru"
    | "en"
    | "zh"
    | "ar"
    | "fa"
    | "de"
  )[];
  countries: ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N")[];
  certStatus: "pending" | "certified" | "rejected";
  certificates: Media[];
  decidedAt: string | null;
};
export type ExpertCase = {
  userId: string;
  member: MemberSummary;
  type: "customs_broker" | "trade_consultant" | "translator" | "other";
  languages: (
    | "tr"
    | "az"
    | "kk"
    | "uz"
    | "ky"
    | "tk"
    | "ru"
    | "en"
    | "zh"
    | "ar"
    | "fa"
    | "de"
  )[];
  countries: ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N")[];
  certStatus: "pending" | "certified" | "rejected";
  certificates: Media[];
  decidedAt: string | null;
  version: number;
  submittedAt: string;
  rejectReason: string | null;
};
export type OwnExpertProfile = {
  profile: ExpertCase | null;
};
export type ExpertApplication = {
  type: "customs_broker" | "trade_consultant" | "translator" | "other";
  languages: (
    | "tr"
    | "az"
    | "kk"
    | "uz"
    | "ky"
    | "tk"
    | "ru"
    | "en"
    | "zh"
    | "ar"
    | "fa"
    | "de"
  )[];
  countries: ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N")[];
  certificateIds: string[];
};
export type PostOrganisation = {
  id: string;
  name: string;
  logoUrl: string | null;
};
export type Post = {
  id: string;
  kind: "post" | "story" | "video";
  author: MemberSummary;
  organisation: PostOrganisation | null;
  isPublic: boolean;
  text: string;
  sourceLang: "tr" | "az" | "ru" | "en";
  media: Media[];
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
  createdAt: string;
  expiresAt: string | null;
  isUnderReview: boolean;
  canDelete: boolean;
};
export type PostPage = {
  items: Post[];
  nextCursor: string | null;
};
export type PostCreate = {
  clientId: string;
  text?: string;
  photoIds?: string[];
  videoId?: string | null;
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
  isStory?: boolean;
  organisationId?: string | null;
  isPublic?: boolean;
};
export type Story = {
  id: string;
  kind: "post" | "story" | "video";
  author: MemberSummary;
  organisation: PostOrganisation | null;
  isPublic: boolean;
  text: string;
  sourceLang: "tr" | "az" | "ru" | "en";
  media: Media[];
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
  createdAt: string;
  expiresAt: string | null;
  isUnderReview: boolean;
  canDelete: boolean;
  isSeen: boolean;
};
export type StoryGroup = {
  author: MemberSummary;
  stories: Story[];
};
export type StoryRow = {
  items: StoryGroup[];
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
export type AttachmentPreview = {
  fileName: string;
  durationSeconds: number | null;
};
export type AttachedOffer = {
  id: string;
  requestTitle: string;
  status: "sent" | "countered" | "accepted" | "rejected" | "withdrawn";
  unitPrice: string;
  currency:
    "TRY" | "AZN" | "KZT" | "UZS" | "KGS" | "TMT" | "RUB" | "EUR" | "USD";
  quantity: string;
  unit:
    | "piece"
    | "set"
    | "kilogram"
    | "tonne"
    | "metre"
    | "square_metre"
    | "cubic_metre"
    | "litre"
    | "box"
    | "pallet"
    | "container_20ft"
    | "container_40ft";
};
export type CallEntry = {
  kind: "voice" | "video";
  outcome: "ended" | "missed" | "declined";
  durationSeconds: number;
};
export type MessagePreview = {
  id: string;
  sequence: number;
  senderId: string;
  type: "text" | "image" | "file" | "audio" | "product" | "offer" | "call";
  text: string | null;
  attachment: AttachmentPreview | null;
  offer: AttachedOffer | null;
  call: CallEntry | null;
  isRemoved: boolean;
  sentAt: string;
};
export type Conversation = {
  id: string;
  peer: MemberSummary;
  lastMessage: MessagePreview;
  unreadCount: number;
  peerReadSequence: number;
};
export type ConversationPage = {
  items: Conversation[];
  nextCursor: string | null;
};
export type Count = {
  count: number;
};
export type Chat = {
  peer: MemberSummary;
  readSequence: number;
  peerReadSequence: number;
  restriction:
    | ("blocked" | "blocked_by_caller" | "recipient_unavailable" | null)
    | ("blocked" | "blocked_by_caller" | "recipient_unavailable" | null);
};
export type ProductSummary = {
  id: string;
  companyId: string;
  title: string;
  thumbnailUrl: string | null;
  moq: string;
  unit:
    | "piece"
    | "set"
    | "kilogram"
    | "tonne"
    | "metre"
    | "square_metre"
    | "cubic_metre"
    | "litre"
    | "box"
    | "pallet"
    | "container_20ft"
    | "container_40ft";
  priceMin: string | null;
  priceMax: string | null;
  currency:
    "TRY" | "AZN" | "KZT" | "UZS" | "KGS" | "TMT" | "RUB" | "EUR" | "USD";
  status: "active" | "hidden" | "removed";
};
export type Message = {
  id: string;
  sequence: number;
  senderId: string;
  type: "text" | "image" | "file" | "audio" | "product" | "offer" | "call";
  text: string | null;
  attachment: Media | null;
  offer: AttachedOffer | null;
  call: CallEntry | null;
  isRemoved: boolean;
  sentAt: string;
  conversationId: string;
  clientId: string | null;
  sourceLang:
    ("tr" | "az" | "ru" | "en" | null) | ("tr" | "az" | "ru" | "en" | null);
  product: ProductSummary | null;
};
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
};
export type ReadMark = {
  sequence: number;
};
export type QueueCounts = {
  verification: number;
  certificate: number;
  organisation: number;
  report: number;
};
export type VerificationQueueItem = {
  id: string;
  company: CompanySummary;
  taxNumber: string | null;
  submittedAt: string;
};
export type VerificationQueueItemPage = {
  items: VerificationQueueItem[];
  nextCursor: string | null;
};
export type ReviewedCompany = {
  id: string;
  name: string;
  logoUrl: string | null;
  country: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city: string;
  verified: boolean;
  verification: "none" | "pending" | "verified" | "rejected";
  createdAt: string;
};
export type VerificationCase = {
  companyId: string;
  version: number;
  status: "none" | "pending" | "verified" | "rejected";
  taxNumber: string | null;
  documents: Media[];
  rejectReason: string | null;
  submittedAt: string | null;
  decidedAt: string | null;
  company: ReviewedCompany;
  submitter: MemberSummary;
  sameTaxNumberCompanies: ReviewedCompany[];
  isOwnCase: boolean;
};
export type ApplicationDecision = {
  version: number;
  reason?: string;
  outcome: "approved" | "rejected";
};
export type Reason = {
  reason: string;
};
export type CertificateQueueItem = {
  id: string;
  member: MemberSummary;
  type: "customs_broker" | "trade_consultant" | "translator" | "other";
  submittedAt: string;
};
export type CertificateQueueItemPage = {
  items: CertificateQueueItem[];
  nextCursor: string | null;
};
export type CertificateCase = {
  userId: string;
  member: MemberSummary;
  type: "customs_broker" | "trade_consultant" | "translator" | "other";
  languages: (
    | "tr"
    | "az"
    | "kk"
    | "uz"
    | "ky"
    | "tk"
    | "ru"
    | "en"
    | "zh"
    | "ar"
    | "fa"
    | "de"
  )[];
  countries: ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N")[];
  certStatus: "pending" | "certified" | "rejected";
  certificates: Media[];
  decidedAt: string | null;
  version: number;
  submittedAt: string;
  rejectReason: string | null;
  isOwnCase: boolean;
};
export type OrganisationQueueItem = {
  id: string;
  name: string;
  kind: "chamber" | "association" | "community";
  country: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city: string;
  logoUrl: string | null;
  memberCount: number;
  status: "pending" | "listed" | "rejected";
  submittedAt: string;
};
export type OrganisationQueueItemPage = {
  items: OrganisationQueueItem[];
  nextCursor: string | null;
};
export type OrganisationCase = {
  id: string;
  name: string;
  kind: "chamber" | "association" | "community";
  country: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city: string;
  logoUrl: string | null;
  memberCount: number;
  status: "pending" | "listed" | "rejected";
  description: string;
  sourceLang: "tr" | "az" | "ru" | "en";
  version: number;
  submittedAt: string;
  rejectReason: string | null;
  viewerRole: ("admin" | "member" | null) | ("admin" | "member" | null);
  hasRequested: boolean;
  firstMembers: MemberSummary[];
  joinRequestCount: number;
  createdAt: string;
  isOwnCase: boolean;
};
export type OrganisationCaseRead = {
  id: string;
  name: string;
  kind: "chamber" | "association" | "community";
  country: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city: string;
  logoUrl: string | null;
  memberCount: number;
  status: "pending" | "listed" | "rejected";
  logoId: string | null;
  description: string;
  sourceLang: "tr" | "az" | "ru" | "en";
  version: number;
  submittedAt: string;
  rejectReason: string | null;
  viewerRole: ("admin" | "member" | null) | ("admin" | "member" | null);
  hasRequested: boolean;
  firstMembers: MemberSummary[];
  joinRequestCount: number;
  createdAt: string;
  isOwnCase: boolean;
};
export type ReportQueueItem = {
  id: string;
  targetType: "post" | "story" | "product" | "company" | "member" | "message";
  targetId: string;
  author: MemberSummary | null;
  company: CompanySummary | null;
  firstReason:
    "spam" | "fraud" | "impersonation" | "prohibited" | "abuse" | "other";
  reportCount: number;
  submittedAt: string;
};
export type ReportQueueItemPage = {
  items: ReportQueueItem[];
  nextCursor: string | null;
};
export type ReportSnapshot = {
  id: string;
  title: string;
  text: string;
  sourceLang: "tr" | "az" | "ru" | "en";
  media: Media[];
  createdAt: string;
};
export type ReportEntry = {
  id: string;
  reporter: MemberSummary | null;
  reason: "spam" | "fraud" | "impersonation" | "prohibited" | "abuse" | "other";
  comment: string;
  createdAt: string;
};
export type OrganisationSummary = {
  id: string;
  name: string;
  kind: "chamber" | "association" | "community";
  country: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city: string;
  logoUrl: string | null;
  memberCount: number;
  status: "pending" | "listed" | "rejected";
};
export type ModerationDecision = {
  id: string;
  category:
    "verification" | "certificate" | "organisation" | "report" | "suspension";
  outcome:
    | "approved"
    | "rejected"
    | "revoked"
    | "upheld"
    | "dismissed"
    | "suspended"
    | "lifted";
  reason: string;
  moderator: MemberSummary | null;
  member: MemberSummary | null;
  company: CompanySummary | null;
  organisation: OrganisationSummary | null;
  reportCaseId: string | null;
  targetType:
    | ("post" | "story" | "product" | "company" | "member" | "message" | null)
    | ("post" | "story" | "product" | "company" | "member" | "message" | null);
  createdAt: string;
};
export type ReportCase = {
  id: string;
  targetType: "post" | "story" | "product" | "company" | "member" | "message";
  targetId: string;
  author: MemberSummary | null;
  company: CompanySummary | null;
  firstReason:
    "spam" | "fraud" | "impersonation" | "prohibited" | "abuse" | "other";
  reportCount: number;
  submittedAt: string;
  status: "open" | "upheld" | "dismissed";
  version: number;
  snapshots: ReportSnapshot[];
  reports: ReportEntry[];
  decision: ModerationDecision | null;
  isOwnCase: boolean;
  canSuspendAuthor: boolean;
  otherUpheldCaseCount: number;
};
export type ReportDecision = {
  version: number;
  reason?: string;
  outcome: "upheld" | "dismissed";
  suspendAuthor?: boolean;
};
export type SuspendedMember = {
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
  suspendedAt: string;
};
export type SuspendedMemberPage = {
  items: SuspendedMember[];
  nextCursor: string | null;
};
export type ModerationDecisionPage = {
  items: ModerationDecision[];
  nextCursor: string | null;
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
export type OrganisationSummaryPage = {
  items: OrganisationSummary[];
  nextCursor: string | null;
};
export type Organisation = {
  id: string;
  name: string;
  kind: "chamber" | "association" | "community";
  country: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city: string;
  logoUrl: string | null;
  memberCount: number;
  status: "pending" | "listed" | "rejected";
  description: string;
  sourceLang: "tr" | "az" | "ru" | "en";
  version: number;
  submittedAt: string;
  rejectReason: string | null;
  viewerRole: ("admin" | "member" | null) | ("admin" | "member" | null);
  hasRequested: boolean;
  firstMembers: MemberSummary[];
  joinRequestCount: number;
  createdAt: string;
};
export type OrganisationRead = {
  id: string;
  name: string;
  kind: "chamber" | "association" | "community";
  country: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city: string;
  logoUrl: string | null;
  memberCount: number;
  status: "pending" | "listed" | "rejected";
  logoId: string | null;
  description: string;
  sourceLang: "tr" | "az" | "ru" | "en";
  version: number;
  submittedAt: string;
  rejectReason: string | null;
  viewerRole: ("admin" | "member" | null) | ("admin" | "member" | null);
  hasRequested: boolean;
  firstMembers: MemberSummary[];
  joinRequestCount: number;
  createdAt: string;
};
export type OrganisationCreate = {
  name: string;
  kind: "chamber" | "association" | "community";
  country: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city?: string;
  logoId?: string | null;
  description: string;
  clientId: string;
};
export type OwnMembership = {
  id: string;
  organisation: OrganisationSummary;
  role: "admin" | "member";
};
export type OwnMembershipPage = {
  items: OwnMembership[];
  nextCursor: string | null;
};
export type OrganisationUpdate = {
  name?: string;
  kind?: "chamber" | "association" | "community";
  country?: "TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N";
  city?: string;
  logoId?: string | null;
  description?: string;
};
export type OrganisationMember = {
  id: string;
  member: MemberSummary;
  role: "admin" | "member";
};
export type OrganisationMemberPage = {
  items: OrganisationMember[];
  nextCursor: string | null;
};
export type OrganisationRole = {
  role: "admin" | "member";
};
export type ProductUpdate = {
  title?: string;
  description?: string;
  photoIds?: string[];
  sector?:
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
    | "business_services";
  hsCode?: string | null;
  moq?: string;
  unit?:
    | "piece"
    | "set"
    | "kilogram"
    | "tonne"
    | "metre"
    | "square_metre"
    | "cubic_metre"
    | "litre"
    | "box"
    | "pallet"
    | "container_20ft"
    | "container_40ft";
  priceMin?: string | null;
  priceMax?: string | null;
  currency?:
    "TRY" | "AZN" | "KZT" | "UZS" | "KGS" | "TMT" | "RUB" | "EUR" | "USD";
  exportCountries?: ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N")[];
  status?: "active" | "hidden";
};
export type ProductSummaryPage = {
  items: ProductSummary[];
  nextCursor: string | null;
};
export type CurrentRates = {
  base: "USD";
  /** Unix seconds. */
  timestamp: number;
  /** Units per USD. */
  rates: {
    [key: string]: number;
  };
  yesterdayRates:
    | {
        [key: string]: number;
      }
    | {
        [key: string]: number;
      };
};
export type RateSnapshot = {
  base: "USD";
  /** Unix seconds. */
  timestamp: number;
  /** Units per USD. */
  rates: {
    [key: string]: number;
  };
};
export type RateHistory = {
  snapshots: RateSnapshot[];
};
export type Report = {
  id: string;
  targetType: "post" | "story" | "product" | "company" | "member" | "message";
  targetId: string;
  reporterId: string | null;
  reason: "spam" | "fraud" | "impersonation" | "prohibited" | "abuse" | "other";
  comment: string;
  status: "open" | "resolved";
  createdAt: string;
};
export type ReportCreate = {
  targetType: "post" | "story" | "product" | "company" | "member" | "message";
  targetId: string;
  reason: "spam" | "fraud" | "impersonation" | "prohibited" | "abuse" | "other";
  comment?: string;
};
export type RequestProgress = {
  matchCount: number;
  offerCount: number;
  lowestPrice: string | null;
  lowestPriceCurrency:
    | (
        | "TRY"
        | "AZN"
        | "KZT"
        | "UZS"
        | "KGS"
        | "TMT"
        | "RUB"
        | "EUR"
        | "USD"
        | null
      )
    | (
        | "TRY"
        | "AZN"
        | "KZT"
        | "UZS"
        | "KGS"
        | "TMT"
        | "RUB"
        | "EUR"
        | "USD"
        | null
      );
  firstSuppliers: CompanySummary[];
  preferredCompanyId: string | null;
};
export type RequestMatch = {
  isNew: boolean;
  isDismissed: boolean;
  offerId: string | null;
  offerStatus:
    | ("sent" | "countered" | "accepted" | "rejected" | "withdrawn" | null)
    | ("sent" | "countered" | "accepted" | "rejected" | "withdrawn" | null);
};
export type TradeRequestSummary = {
  side: "buyer" | "supplier";
  isYourTurn: boolean;
  restriction:
    | ("admin_required" | "blocked" | "terms_expired" | "revision_limit" | null)
    | (
        "admin_required" | "blocked" | "terms_expired" | "revision_limit" | null
      );
  id: string;
  title: string;
  status: "draft" | "open" | "negotiating" | "awarded" | "closed" | "expired";
  unit:
    | (
        | "piece"
        | "set"
        | "kilogram"
        | "tonne"
        | "metre"
        | "square_metre"
        | "cubic_metre"
        | "litre"
        | "box"
        | "pallet"
        | "container_20ft"
        | "container_40ft"
        | null
      )
    | (
        | "piece"
        | "set"
        | "kilogram"
        | "tonne"
        | "metre"
        | "square_metre"
        | "cubic_metre"
        | "litre"
        | "box"
        | "pallet"
        | "container_20ft"
        | "container_40ft"
        | null
      );
  currency:
    | (
        | "TRY"
        | "AZN"
        | "KZT"
        | "UZS"
        | "KGS"
        | "TMT"
        | "RUB"
        | "EUR"
        | "USD"
        | null
      )
    | (
        | "TRY"
        | "AZN"
        | "KZT"
        | "UZS"
        | "KGS"
        | "TMT"
        | "RUB"
        | "EUR"
        | "USD"
        | null
      );
  deadline: string | null;
  expiresAt: string | null;
  company: CompanySummary;
  sector:
    | (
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
        | null
      )
    | (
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
        | null
      );
  quantity: string | null;
  targetPrice: string | null;
  deliveryCountry:
    | ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N" | null)
    | ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N" | null);
  sourceLang: "tr" | "az" | "ru" | "en";
  progress: RequestProgress | null;
  match: RequestMatch | null;
  allowedActions: (
    | "edit"
    | "publish"
    | "delete"
    | "extend"
    | "close"
    | "repeat"
    | "offer"
    | "dismiss"
    | "restore"
  )[];
};
export type TradeRequestSummaryPage = {
  items: TradeRequestSummary[];
  nextCursor: string | null;
};
export type RequestState = {
  id: string;
  status: "draft" | "open" | "negotiating" | "awarded" | "closed" | "expired";
  matchCount: number;
};
export type RequestCreate = {
  title: string;
  description?: string;
  sector?:
    | (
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
        | null
      )
    | (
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
        | null
      );
  quantity?: string | null;
  unit?:
    | (
        | "piece"
        | "set"
        | "kilogram"
        | "tonne"
        | "metre"
        | "square_metre"
        | "cubic_metre"
        | "litre"
        | "box"
        | "pallet"
        | "container_20ft"
        | "container_40ft"
        | null
      )
    | (
        | "piece"
        | "set"
        | "kilogram"
        | "tonne"
        | "metre"
        | "square_metre"
        | "cubic_metre"
        | "litre"
        | "box"
        | "pallet"
        | "container_20ft"
        | "container_40ft"
        | null
      );
  targetPrice?: string | null;
  currency?:
    | (
        | "TRY"
        | "AZN"
        | "KZT"
        | "UZS"
        | "KGS"
        | "TMT"
        | "RUB"
        | "EUR"
        | "USD"
        | null
      )
    | (
        | "TRY"
        | "AZN"
        | "KZT"
        | "UZS"
        | "KGS"
        | "TMT"
        | "RUB"
        | "EUR"
        | "USD"
        | null
      );
  deliveryCountry?:
    | ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N" | null)
    | ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N" | null);
  deadline?: string | null;
  attachmentIds?: string[];
  preferredCompanyId?: string | null;
  publish?: boolean;
  clientId: string;
};
export type PendingActionCounts = {
  requestCount: number;
  incomingCount: number;
  offerCount: number;
};
export type Reach = {
  supplierCount: number;
  verifiedCount: number;
  includesPreferredCompany: boolean;
};
export type Terms = {
  id: string;
  n: number;
  side: "buyer" | "supplier";
  unitPrice: string;
  currency:
    "TRY" | "AZN" | "KZT" | "UZS" | "KGS" | "TMT" | "RUB" | "EUR" | "USD";
  quantity: string;
  total: string;
  leadTimeDays: number;
  incoterm:
    | "EXW"
    | "FCA"
    | "FAS"
    | "FOB"
    | "CFR"
    | "CIF"
    | "CPT"
    | "CIP"
    | "DAP"
    | "DPU"
    | "DDP";
  incotermLocation: string;
  paymentTerms: string;
  validUntil: string | null;
  isExpired: boolean;
  sourceLang: "tr" | "az" | "ru" | "en";
  at: string;
};
export type OfferSummary = {
  side: "buyer" | "supplier";
  isYourTurn: boolean;
  restriction:
    | ("admin_required" | "blocked" | "terms_expired" | "revision_limit" | null)
    | (
        "admin_required" | "blocked" | "terms_expired" | "revision_limit" | null
      );
  id: string;
  requestId: string;
  status: "sent" | "countered" | "accepted" | "rejected" | "withdrawn";
  revisionCount: number;
  supplier: CompanySummary;
  latestRevision: Terms;
  paymentTermsRevisionId: string;
  paymentTermsLang: "tr" | "az" | "ru" | "en";
  allowedActions: ("accept" | "counter" | "reject" | "withdraw")[];
  updatedAt: string;
};
export type TradeRequest = {
  side: "buyer" | "supplier";
  isYourTurn: boolean;
  restriction:
    | ("admin_required" | "blocked" | "terms_expired" | "revision_limit" | null)
    | (
        "admin_required" | "blocked" | "terms_expired" | "revision_limit" | null
      );
  id: string;
  title: string;
  status: "draft" | "open" | "negotiating" | "awarded" | "closed" | "expired";
  unit:
    | (
        | "piece"
        | "set"
        | "kilogram"
        | "tonne"
        | "metre"
        | "square_metre"
        | "cubic_metre"
        | "litre"
        | "box"
        | "pallet"
        | "container_20ft"
        | "container_40ft"
        | null
      )
    | (
        | "piece"
        | "set"
        | "kilogram"
        | "tonne"
        | "metre"
        | "square_metre"
        | "cubic_metre"
        | "litre"
        | "box"
        | "pallet"
        | "container_20ft"
        | "container_40ft"
        | null
      );
  currency:
    | (
        | "TRY"
        | "AZN"
        | "KZT"
        | "UZS"
        | "KGS"
        | "TMT"
        | "RUB"
        | "EUR"
        | "USD"
        | null
      )
    | (
        | "TRY"
        | "AZN"
        | "KZT"
        | "UZS"
        | "KGS"
        | "TMT"
        | "RUB"
        | "EUR"
        | "USD"
        | null
      );
  deadline: string | null;
  expiresAt: string | null;
  company: CompanySummary;
  sector:
    | (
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
        | null
      )
    | (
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
        | null
      );
  quantity: string | null;
  targetPrice: string | null;
  deliveryCountry:
    | ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N" | null)
    | ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N" | null);
  sourceLang: "tr" | "az" | "ru" | "en";
  progress: RequestProgress | null;
  match: RequestMatch | null;
  allowedActions: (
    | "edit"
    | "publish"
    | "delete"
    | "extend"
    | "close"
    | "repeat"
    | "offer"
    | "dismiss"
    | "restore"
  )[];
  description: string;
  attachments: Media[];
  offers: OfferSummary[];
  publishedAt: string | null;
};
export type RequestUpdate = {
  title: string;
  description?: string;
  sector?:
    | (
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
        | null
      )
    | (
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
        | null
      );
  quantity?: string | null;
  unit?:
    | (
        | "piece"
        | "set"
        | "kilogram"
        | "tonne"
        | "metre"
        | "square_metre"
        | "cubic_metre"
        | "litre"
        | "box"
        | "pallet"
        | "container_20ft"
        | "container_40ft"
        | null
      )
    | (
        | "piece"
        | "set"
        | "kilogram"
        | "tonne"
        | "metre"
        | "square_metre"
        | "cubic_metre"
        | "litre"
        | "box"
        | "pallet"
        | "container_20ft"
        | "container_40ft"
        | null
      );
  targetPrice?: string | null;
  currency?:
    | (
        | "TRY"
        | "AZN"
        | "KZT"
        | "UZS"
        | "KGS"
        | "TMT"
        | "RUB"
        | "EUR"
        | "USD"
        | null
      )
    | (
        | "TRY"
        | "AZN"
        | "KZT"
        | "UZS"
        | "KGS"
        | "TMT"
        | "RUB"
        | "EUR"
        | "USD"
        | null
      );
  deliveryCountry?:
    | ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N" | null)
    | ("TR" | "AZ" | "KZ" | "UZ" | "KG" | "TM" | "CY-N" | null);
  deadline?: string | null;
  attachmentIds?: string[];
  preferredCompanyId?: string | null;
  publish?: boolean;
};
export type RequestExtension = {
  deadline: string;
};
export type RequestRepeat = {
  clientId: string;
};
export type OfferState = {
  id: string;
  requestId: string;
  status: "sent" | "countered" | "accepted" | "rejected" | "withdrawn";
  revisionCount: number;
};
export type OfferCreate = {
  clientId: string;
  unitPrice: string;
  currency:
    "TRY" | "AZN" | "KZT" | "UZS" | "KGS" | "TMT" | "RUB" | "EUR" | "USD";
  quantity: string;
  leadTimeDays: number;
  incoterm:
    | "EXW"
    | "FCA"
    | "FAS"
    | "FOB"
    | "CFR"
    | "CIF"
    | "CPT"
    | "CIP"
    | "DAP"
    | "DPU"
    | "DDP";
  incotermLocation?: string;
  paymentTerms?: string;
  validUntil?: string | null;
  note?: string;
};
export type RequestHeading = {
  id: string;
  title: string;
  status: "draft" | "open" | "negotiating" | "awarded" | "closed" | "expired";
  unit:
    | (
        | "piece"
        | "set"
        | "kilogram"
        | "tonne"
        | "metre"
        | "square_metre"
        | "cubic_metre"
        | "litre"
        | "box"
        | "pallet"
        | "container_20ft"
        | "container_40ft"
        | null
      )
    | (
        | "piece"
        | "set"
        | "kilogram"
        | "tonne"
        | "metre"
        | "square_metre"
        | "cubic_metre"
        | "litre"
        | "box"
        | "pallet"
        | "container_20ft"
        | "container_40ft"
        | null
      );
  currency:
    | (
        | "TRY"
        | "AZN"
        | "KZT"
        | "UZS"
        | "KGS"
        | "TMT"
        | "RUB"
        | "EUR"
        | "USD"
        | null
      )
    | (
        | "TRY"
        | "AZN"
        | "KZT"
        | "UZS"
        | "KGS"
        | "TMT"
        | "RUB"
        | "EUR"
        | "USD"
        | null
      );
  deadline: string | null;
  expiresAt: string | null;
  company: CompanySummary;
};
export type OfferEntry = {
  side: "buyer" | "supplier";
  isYourTurn: boolean;
  restriction:
    | ("admin_required" | "blocked" | "terms_expired" | "revision_limit" | null)
    | (
        "admin_required" | "blocked" | "terms_expired" | "revision_limit" | null
      );
  id: string;
  requestId: string;
  status: "sent" | "countered" | "accepted" | "rejected" | "withdrawn";
  revisionCount: number;
  supplier: CompanySummary;
  latestRevision: Terms;
  paymentTermsRevisionId: string;
  paymentTermsLang: "tr" | "az" | "ru" | "en";
  allowedActions: ("accept" | "counter" | "reject" | "withdraw")[];
  updatedAt: string;
  request: RequestHeading;
};
export type OfferEntryPage = {
  items: OfferEntry[];
  nextCursor: string | null;
};
export type Revision = {
  id: string;
  n: number;
  side: "buyer" | "supplier";
  unitPrice: string;
  currency:
    "TRY" | "AZN" | "KZT" | "UZS" | "KGS" | "TMT" | "RUB" | "EUR" | "USD";
  quantity: string;
  total: string;
  leadTimeDays: number;
  incoterm:
    | "EXW"
    | "FCA"
    | "FAS"
    | "FOB"
    | "CFR"
    | "CIF"
    | "CPT"
    | "CIP"
    | "DAP"
    | "DPU"
    | "DDP";
  incotermLocation: string;
  paymentTerms: string;
  validUntil: string | null;
  isExpired: boolean;
  sourceLang: "tr" | "az" | "ru" | "en";
  at: string;
  author: MemberSummary;
  note: string;
  hasOwnPaymentTerms: boolean;
};
export type Decision = {
  kind: "accepted" | "rejected" | "withdrawn" | "awarded_elsewhere";
  author: MemberSummary | null;
  at: string;
};
export type Offer = {
  side: "buyer" | "supplier";
  isYourTurn: boolean;
  restriction:
    | ("admin_required" | "blocked" | "terms_expired" | "revision_limit" | null)
    | (
        "admin_required" | "blocked" | "terms_expired" | "revision_limit" | null
      );
  id: string;
  requestId: string;
  status: "sent" | "countered" | "accepted" | "rejected" | "withdrawn";
  revisionCount: number;
  supplier: CompanySummary;
  latestRevision: Terms;
  paymentTermsRevisionId: string;
  paymentTermsLang: "tr" | "az" | "ru" | "en";
  allowedActions: ("accept" | "counter" | "reject" | "withdraw")[];
  updatedAt: string;
  request: RequestHeading;
  revisions: Revision[];
  decision: Decision | null;
  contact: MemberSummary | null;
};
export type Counter = {
  revisionNumber: number;
  clientId: string;
  unitPrice: string;
  currency:
    "TRY" | "AZN" | "KZT" | "UZS" | "KGS" | "TMT" | "RUB" | "EUR" | "USD";
  quantity: string;
  leadTimeDays: number;
  incoterm:
    | "EXW"
    | "FCA"
    | "FAS"
    | "FOB"
    | "CFR"
    | "CIF"
    | "CPT"
    | "CIP"
    | "DAP"
    | "DPU"
    | "DDP";
  incotermLocation?: string;
  paymentTerms?: string;
  validUntil?: string | null;
  note?: string;
};
export type Acceptance = {
  revisionNumber: number;
};
export type Translation = {
  language: "tr" | "az" | "ru" | "en";
  texts: {
    [key: string]: string;
  };
  hasChangedNumbers: boolean;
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
export type Verification = {
  companyId: string;
  version: number;
  status: "none" | "pending" | "verified" | "rejected";
  taxNumber: string | null;
  documents: Media[];
  rejectReason: string | null;
  submittedAt: string | null;
  decidedAt: string | null;
};
export type VerificationSubmission = {
  taxNumber: string;
  documentIds: string[];
};
