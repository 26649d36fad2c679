import Search from 'lucide-react-native/icons/search';
import TextField from './TextField';

export default function SearchField({ label, ...props }) {
  return (
    <TextField
      unlabelled
      icon={Search}
      label={label}
      placeholder={label}
      inputMode="search"
      autoCorrect={false}
      maxLength={80}
      {...props}
    />
  );
}
