export { ActionBar } from './ActionBar';
export { Avatar, AvatarGroup } from './Avatar';
export { Badge, CountBadge, IconTile } from './Badge';
export { BrandPattern, Logo } from './Brand';
export { Button } from './Button';
export { Card, Divider, ListCard } from './Card';
export { Chip, ChipRow } from './Chip';
export { CompanyRow } from './CompanyRow';
export { CoverHeader, CoverScreen, useCoverScroll } from './CoverScreen';
export { EditButton } from './EditButton';
export { ExpandableText } from './ExpandableText';
export { FactTiles } from './FactTiles';
export { Flag, FlagRow } from './Flag';
export { FloatingButton } from './FloatingButton';
export { LightStatusBar } from './FloatingHeader';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { ListRow, MemberRow } from './ListRow';
export { MetaText } from './MetaText';
export { Notice, PermissionNotice } from './Notice';
export { PagedList } from './PagedList';
export { Photo } from './Photo';
export { Screen, ScreenContent } from './Screen';
export { BackButton, ScreenHeader } from './ScreenHeader';
export { SearchButton, SearchField } from './SearchField';
export { SectionHeader, TextLink } from './SectionHeader';
export { SegmentedControl } from './SegmentedControl';
export { Row, Stack } from './Stack';
export { Text } from './Text';
export { getHitSlop, Touchable } from './Touchable';
export { VerifiedName } from './VerifiedMark';
export { Input, PickerButton } from './forms/controls';
export { DateField, DateSheet } from './forms/DateField';
export { DecimalField } from './forms/DecimalField';
export { Field, useFormField } from './forms/Field';
export { FieldRow } from './forms/FieldRow';
export { Form, useFormSubmit } from './forms/Form';
export { FormScreen, FormSection } from './forms/FormScreen';
export { FormSheet } from './forms/FormSheet';
export {
  CountryField,
  CurrencyField,
  IncotermField,
  LanguageField,
  SectorField,
  SectorsField,
  UnitField,
  useReferenceOptions,
} from './forms/referenceFields';
export { SelectField } from './forms/SelectField';
export { SwitchField, SwitchRow } from './forms/SwitchField';
export { TextField } from './forms/TextField';
export { useChangedFields } from './forms/useChangedFields';
export { CameraErrorState } from './media/CameraErrorState';
export { FileIcon, FileRow } from './media/FileRow';
export { Gallery } from './media/Gallery';
export { useImageViewer } from './media/ImageViewer';
export { useCameraAccess } from './media/useCameraAccess';
export { useMediaFailure } from './media/useMediaFailure';
export { useOpenFile } from './media/useOpenFile';
export { ViewerModal } from './media/ViewerModal';
export { OptionSheet } from './overlays/OptionSheet';
export { OverlayProvider, useOverlay, useSheetResult } from './overlays/OverlayProvider';
export { Sheet } from './overlays/Sheet';
export { showErrorToast, showToast } from './overlays/toasts';
export { useAction } from './overlays/useAction';
export { useActionMenu } from './overlays/useActionMenu';
export { useConfirm } from './overlays/useConfirm';
export { EmptyState, ErrorState, UnavailableState } from './states/EmptyState';
export { ErrorBoundary } from './states/ErrorBoundary';
export { isUnavailable, LoadStateView, QueryView } from './states/QueryView';
export { RecordScreen } from './states/RecordScreen';
export { Skeleton, SkeletonBlock, SkeletonGroup } from './states/Skeleton';
export { DocumentsField } from './uploads/DocumentsField';
export { ImageField } from './uploads/ImageField';
export { PhotosField } from './uploads/PhotosField';
export { ProgressBar, UploadList } from './uploads/UploadList';
export { usePlatformErrorHandler } from './uploads/useFilePicker';
export { useUploadField } from './uploads/useUploadField';
