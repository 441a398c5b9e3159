// A scroll view whose content can ask to be scrolled to.
import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '../../theme';

const Reveal = createContext(() => {});

/** Gives a function that scrolls to a view. */
export const useReveal = () => useContext(Reveal);

const Scroller = (props) => {
    const scroller = useRef(null);
    const reveal = useCallback(
        (view) =>
            view?.measureLayout(scroller.current.getInnerViewRef(), (_, top) =>
                scroller.current?.scrollTo({ y: Math.max(0, top - spacing.lg) }),
            ),
        [],
    );
    return (
        <Reveal value={reveal}>
            <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...props} />
        </Reveal>
    );
};

export default Scroller;
