export { ActionButton } from './controls/ActionButton';
export { Button, ButtonRow } from './controls/Button';
export { FilterPills } from './controls/FilterPills';
export { IconButton } from './controls/IconButton';
export { MonthSwitcher } from './controls/MonthSwitcher';
export { OnlineButton } from './controls/OnlineButton';
export { PeriodSwitcher } from './controls/PeriodSwitcher';
export { SearchBar } from './controls/SearchBar';
export { TextLink } from './controls/TextLink';
export { Touchable } from './controls/Touchable';
export { Avatar } from './display/Avatar';
export { Card } from './display/Card';
export { DueDatePill } from './display/DueDatePill';
export { Icon, IconTile } from './display/Icon';
export { KpiGrid, KpiTile } from './display/KpiTile';
export { LabeledValue } from './display/LabeledValue';
export { Logo } from './display/Logo';
export { Pill, PillRow } from './display/Pill';
export { ProgressBar } from './display/ProgressBar';
export { Row, RowGroup, RowValue } from './display/Row';
export { SectionHeader } from './display/SectionHeader';
export { StatStrip } from './display/StatStrip';
export { Text } from './display/Text';
export { Timeline } from './display/Timeline';
export { BottomSheet } from './feedback/BottomSheet';
export { EmptyState, NoMatchState } from './feedback/EmptyState';
export { Notice } from './feedback/Notice';
export { OptionSheet } from './feedback/OptionSheet';
export { hasQueryData, QueryFallback, QueryView } from './feedback/QueryView';
export { useAction } from './feedback/useAction';
export { CommentSheet } from './forms/CommentSheet';
export { confirmDiscard } from './forms/confirmDiscard';
export { DateField, TimeField } from './forms/DateTimeField';
export { DeleteButton } from './forms/DeleteButton';
export { FieldButton } from './forms/FieldButton';
export { FieldFrame, FieldRow, useFieldBoxStyle } from './forms/FieldFrame';
export { FormError } from './forms/FormError';
export { FormScreen } from './forms/FormScreen';
export { FormSheet } from './forms/FormSheet';
export { SegmentedField } from './forms/SegmentedField';
export { SelectField } from './forms/SelectField';
export { SwitchField } from './forms/SwitchField';
export { NEXT_FIELD_PROPS, TextField } from './forms/TextField';
export {
  AmountField,
  EmailField,
  HoursField,
  IntegerField,
  PasswordField,
  useAmountValidation,
} from './forms/typedFields';
export { useField } from './forms/useField';
export { useSubmit } from './forms/useSubmit';
export { DetailHeader } from './layout/DetailHeader';
export { HeaderBackground } from './layout/HeaderBackground';
export { HeaderButton } from './layout/HeaderButton';
export { HeaderMenu } from './layout/HeaderMenu';
export { ListCell } from './layout/ListCell';
export { ListScreen } from './layout/ListScreen';
export { QueryScreen } from './layout/QueryScreen';
export { Screen } from './layout/Screen';
export { ScreenFrame } from './layout/ScreenFrame';
export { useRefreshControl } from './layout/useRefreshControl';
