import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../ui/form/TextField';

/** Someone else's username, which the keyboard must neither correct nor fill in. */
export const UsernameField = (props: TextFieldProps): ReactNode => (
  <TextField icon={AtSign} autoCapitalize="none" autoCorrect={false} autoComplete="off" {...props} />
);
