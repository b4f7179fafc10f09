export { AlertText } from './AlertText';
export { Badge } from './Badge';
export { Button } from './Button';
export { Card } from './Card';
export { CheckboxCard } from './CheckboxCard';
export { Chip } from './Chip';
export { ChipRow } from './ChipRow';
export {
  cancelConfirmation,
  ConfirmationHost,
  confirmDiscard,
  requestConfirmation,
} from './ConfirmationHost';
export { EdgeFade } from './EdgeFade';
export { ErrorBoundary } from './ErrorBoundary';
export { FadeInView } from './FadeInView';
export { FigureRow } from './FigureRow';
export { FormTextField } from './FormTextField';
export { IconButton } from './IconButton';
export { IconDisc } from './IconDisc';
export { LabeledSwitch } from './LabeledSwitch';
export { ListGroup } from './ListGroup';
export { ListRow } from './ListRow';
export { MessageView } from './MessageView';
export { MonthGrid } from './MonthGrid';
export { NavigationBar } from './NavigationBar';
export { Notice } from './Notice';
export { PageHeading } from './PageHeading';
export { ProgressBar } from './ProgressBar';
export { QueryBoundary } from './QueryBoundary';
export { Screen } from './Screen';
export { SearchField } from './SearchField';
export { Section } from './Section';
export { SegmentedControl } from './SegmentedControl';
export { Sheet } from './Sheet';
export { SheetProvider } from './SheetProvider';
export { PulsingView, Skeleton } from './Skeleton';
export { Sunrise } from './Sunrise';
export { TextField } from './TextField';
export { TimeWheel } from './TimeWheel';
export { TitleBar } from './TitleBar';
export { showToast, ToastHost } from './ToastHost';
export { Touchable } from './Touchable';
export { Typography } from './Typography';
export { WeekdayPicker } from './WeekdayPicker';
