// Shows what each column was taken for, to be checked, and asks what the file leaves open.
import { unanswered } from '@staffroom/functions/domain/imports/request';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, ListRow, Page, Panel } from '../../../components/kit';
import Question from './Question';
import StepFooter from './StepFooter';

const MatchStep = ({ flow, bar }) => {
    const { t } = useTranslation();
    const { columns, options, questions, rowCount } = flow.preview;
    const { roles, answers } = flow.request;
    const [open, setOpen] = useState(null);
    const names = Object.keys(questions);
    const choices = [
        { value: null, label: t('imports.match.leaveOut') },
        ...options.map(({ role, name }) => ({
            value: role,
            label: name ? t('imports.match.entitlement', { name }) : t(`imports.roles.${role}`),
        })),
    ];
    const headerOf = (index) => columns[index].header || t('imports.match.unnamed', { number: index + 1 });

    const footer = (
        <StepFooter
            flow={flow}
            main={{
                label: t('imports.match.submit'),
                disabled: unanswered(questions, answers).length > 0,
                onPress: flow.review,
            }}
            other={{ label: t('imports.pick.another'), onPress: flow.pick }}
        />
    );
    return (
        <Page {...bar} footer={footer}>
            {names.length > 0 ? (
                <Panel padded title={t('imports.match.questions')}>
                    {names.map((name) => (
                        <Question
                            key={name}
                            name={name}
                            cause={questions[name]}
                            value={answers[name]}
                            onChange={(answer) => flow.edit({ answers: { ...answers, [name]: answer } })}
                        />
                    ))}
                </Panel>
            ) : null}
            <Panel title={t('imports.match.heading', { count: rowCount })}>
                {columns.map(({ sample }, index) => (
                    <ListRow
                        key={index}
                        title={headerOf(index)}
                        subtitle={sample}
                        value={choices.find(({ value }) => value === roles[index])?.label}
                        valueTone={roles[index] ? 'accent' : 'faint'}
                        onPress={() => setOpen(index)}
                    />
                ))}
            </Panel>
            {open === null ? null : (
                <ChoiceSheet
                    title={headerOf(open)}
                    options={choices}
                    value={roles[open]}
                    onChange={(chosen) =>
                        flow.edit({ roles: roles.map((role, index) => (index === open ? chosen : role)) })
                    }
                    onClose={() => setOpen(null)}
                />
            )}
        </Page>
    );
};

export default MatchStep;
