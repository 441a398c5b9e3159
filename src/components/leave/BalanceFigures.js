// A balance's figures side by side. An uncapped type has only the days used and pending.
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/format';
import { FigureStrip } from '../kit';

const BalanceFigures = ({ balance }) => {
    const { t } = useTranslation();
    const figures = ['entitled', 'used', 'pending', 'left']
        .filter((name) => balance[name] !== null)
        .map((name) => ({
            label: t(`leave.balance.figures.${name}`),
            value: formatNumber(balance[name]),
            tone: balance[name] < 0 ? 'danger' : 'text',
        }));
    return <FigureStrip figures={figures} />;
};

export default BalanceFigures;
