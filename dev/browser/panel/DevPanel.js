// Beside the app in a wide window: test logins, the position, the emulator's mails and a second phone.
import { useState } from 'react';
import { POSITIONS, choosePosition, chosenPositionName } from '../position';
import Logins from './Logins';
import Mails from './Mails';
import './panel.css';

const DevPanel = () => {
    const [position, setPosition] = useState(chosenPositionName);
    const [showsSecondPhone, setShowsSecondPhone] = useState(false);
    const choose = (name) => {
        choosePosition(name);
        setPosition(name);
    };
    return (
        <div className="panel">
            <header>
                <strong>Staffroom dev</strong>
                <button onClick={() => setShowsSecondPhone(!showsSecondPhone)}>
                    {showsSecondPhone ? 'Put the second phone away' : 'Open a second phone'}
                </button>
            </header>
            {showsSecondPhone ? (
                <iframe
                    name="second phone"
                    title="Second phone"
                    src="/"
                    allow="geolocation; clipboard-write"
                />
            ) : (
                <>
                    <Logins />
                    <section>
                        <h2>Position</h2>
                        <div className="choices">
                            {Object.keys(POSITIONS).map((name) => (
                                <button
                                    key={name}
                                    aria-pressed={name === position}
                                    onClick={() => choose(name)}
                                >
                                    {name}
                                </button>
                            ))}
                        </div>
                    </section>
                    <Mails />
                </>
            )}
        </div>
    );
};

export default DevPanel;
