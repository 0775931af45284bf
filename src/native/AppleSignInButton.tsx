import {AppleButton} from '@invertase/react-native-apple-authentication';
import {StyleSheet} from 'react-native';

import {useTheme} from '@/hooks/useTheme';
import {RADII} from '@/theme/tokens';

export function AppleSignInButton({onPress}: {onPress: () => void}) {
  const {scheme} = useTheme();
  return (
    <AppleButton
      buttonType={AppleButton.Type.CONTINUE}
      buttonStyle={
        scheme === 'dark' ? AppleButton.Style.WHITE : AppleButton.Style.BLACK
      }
      cornerRadius={RADII.control}
      style={styles.button}
      onPress={onPress}
    />
  );
}

// App Review requires that no other sign-in button is larger.
const styles = StyleSheet.create({button: {width: '100%', height: 56}});
