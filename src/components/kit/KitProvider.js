// Gives the kit the theme that the phone asks for.
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { themes } from '../../theme';

const KitProvider = ({ children }) => {
    const isDark = useColorScheme() === 'dark';
    return (
        <PaperProvider theme={isDark ? themes.dark : themes.light}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            {children}
        </PaperProvider>
    );
};

export default KitProvider;
