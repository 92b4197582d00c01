import { View } from 'react-native';

const Gradient = ({ colors, style, ...props }) => {
  const background = {
    backgroundColor: colors[0],
    backgroundImage: `linear-gradient(to bottom right, ${colors.join(', ')})`,
  };
  return <View {...props} style={[background, style]} />;
};

export default Gradient;
