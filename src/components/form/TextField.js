import { useController } from 'react-hook-form';
import Input from './Input';

const TextField = ({ control, name, rules, ...inputProps }) => {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Input
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
};

export default TextField;
