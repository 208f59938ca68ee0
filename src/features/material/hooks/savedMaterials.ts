import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { Material } from "@tarang/domain/material";
import { useTranslation } from "react-i18next";
import { useAccountStorage, type AccountStorage } from "../../../lib/accountStorage";
import { useAction, type QueryState } from "../../../lib/query";
import { showToast } from "../../../lib/toast";
import { useServices } from "../../../services";

const KEY_PREFIX = "saved-material:";
const QUERY_KEY = ["savedMaterials"];

function listSaved(storage: AccountStorage): Promise<Material[]> {
  return storage.readValuesByPrefix<Material>(KEY_PREFIX);
}

/** Each material whose complete file is pinned on this phone, as it was when saved. */
export function useSavedMaterials(): QueryState<Material[]> {
  const storage = useAccountStorage();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => listSaved(storage),
    networkMode: "always",
    meta: { isTransient: true },
  });
}

/** Returns a function that runs `change`, and then removes the files that nothing saved needs. */
function useChangeSaved(): (
  change: (storage: AccountStorage) => Promise<unknown>,
) => Promise<void> {
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const { fileCache } = useServices();
  return async (change) => {
    const before = await listSaved(storage);
    await change(storage);
    const after = await listSaved(storage);
    queryClient.setQueryData(QUERY_KEY, after);
    // Two batches can share one file.
    const unused = before.filter((old) => !after.some(({ fileKey }) => fileKey === old.fileKey));
    await Promise.all(unused.map(({ fileKey }) => fileCache.remove(fileKey)));
  };
}

/** An earlier copy stays saved until the new file has arrived. */
export function useSaveMaterial(options?: { isErrorShownInline: boolean }) {
  const { mediaStore, fileCache } = useServices();
  const changeSaved = useChangeSaved();
  return useAction(async (material: Material) => {
    await mediaStore.load(material.fileKey);
    await fileCache.setPinned(material.fileKey, true);
    await changeSaved((storage) => storage.writeValue(KEY_PREFIX + material.id, material));
  }, options);
}

export function useRemoveSavedMaterials() {
  const { t } = useTranslation("material");
  const changeSaved = useChangeSaved();
  return useAction(
    (removed: Material[]) =>
      changeSaved((storage) =>
        Promise.all(removed.map(({ id }) => storage.removeItem(KEY_PREFIX + id))),
      ),
    { onSuccess: () => showToast(t("saved.removed")) },
  );
}
