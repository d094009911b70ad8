// Sheet and DateTimeField are imported directly: only deferred screens use them.
export { Badge } from './Badge';
export { Button, IconButton } from './Button';
export { Card } from './Card';
export { Chip, ChipGroup } from './Chips';
export { confirmDiscard, requestConfirmation } from './Confirmation';
export { EmptyState, PitchArt } from './EmptyState';
export { BareInput, ChoiceField, Field, FieldError, TextField } from './Field';
export { Icon } from './Icon';
export { Column, Divider, Row } from './Layout';
export { ListCard, ListRow } from './ListRow';
export { Notice } from './Notice';
export { ProgressBar } from './ProgressBar';
export { Skeleton } from './Skeleton';
export { Caption, SectionTitle, Text } from './Text';
export { showErrorToast, showToast } from './Toast';
export { Touchable } from './Touchable';
