// The welcome banner's photos: adding, captioning, ordering, switching off and deleting them.
import { MOST_BANNERS } from '@staffroom/functions/domain/updates/banners';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BannerCard from '../../../components/banner/BannerCard';
import BannerSheet from '../../../components/banner/BannerSheet';
import { Button, Callout, ConfirmSheet, FailureNote, Page, QueryState } from '../../../components/kit';
import { useBanners, useMoveBanner, useRemoveBanner } from '../../../hooks/banners';
import { pickPhoto } from '../../../hooks/photo';
import { newId } from '../../../utils/newId';

const BannersScreen = () => {
    const { t } = useTranslation();
    const query = useBanners();
    const move = useMoveBanner();
    const remove = useRemoveBanner();
    const [edited, setEdited] = useState(null);
    const [removedId, setRemovedId] = useState(null);
    const isFull = query.data?.length >= MOST_BANNERS;

    const footer = (
        <>
            <FailureNote failure={move.error} onRetry={() => move.mutate(move.variables)} />
            {isFull ? <Callout message={t('updates.banners.full', { limit: MOST_BANNERS })} /> : null}
            <Button
                icon="image-plus-outline"
                label={t('updates.banners.add')}
                disabled={isFull}
                onPress={() => pickPhoto((image) => setEdited({ id: newId(), image }))}
            />
        </>
    );
    const empty = {
        icon: 'image-multiple-outline',
        title: t('common.nothingYet'),
        message: t('updates.banners.empty'),
    };
    return (
        <Page title={t('updates.banners.title')} refreshes={query} footer={footer}>
            <QueryState query={query} empty={empty}>
                {(banners) =>
                    banners.map((banner) => (
                        <BannerCard
                            key={banner.id}
                            banner={banner}
                            isLast={banner === banners.at(-1)}
                            onEdit={() => setEdited(banner)}
                            onMove={(order) => move.mutate({ id: banner.id, order })}
                            onRemove={() => setRemovedId(banner.id)}
                        />
                    ))
                }
            </QueryState>
            {edited ? <BannerSheet banner={edited} onClose={() => setEdited(null)} /> : null}
            <ConfirmSheet
                destructive
                visible={removedId !== null}
                title={t('updates.banners.removeTitle')}
                message={t('updates.banners.removeMessage')}
                confirmLabel={t('common.delete')}
                onConfirm={() => remove.mutateAsync(removedId)}
                onClose={() => setRemovedId(null)}
            />
        </Page>
    );
};

export default BannersScreen;
