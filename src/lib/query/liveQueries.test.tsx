import { AppError, defineCollection } from "@tarang/domain/common";
import { act, screen } from "@testing-library/react-native";
import { pressButton } from "../../../tests/support/app/actions";
import { renderWithProviders } from "../../../tests/support/app/renderScreen";
import { Button, Text } from "../../components/ui";
import { Store, useStore } from "../store";
import { useLiveList, useLivePagedList } from "./liveQueries";

const notes = defineCollection("notes");
const QUERY = { collection: notes, orderBy: [["id", "desc"]], limit: 2 };
const documents = [[notes, { id: "1" }, { id: "2" }, { id: "3" }, { id: "4" }]];

const formatIds = (items = []) => items.map(({ id }) => id).join();

function NoteList() {
  return <Text>{formatIds(useLiveList(QUERY).data)}</Text>;
}

function PagedNoteList() {
  const { data, loadMore } = useLivePagedList(QUERY);
  return <Button label={formatIds(data)} onPress={loadMore} />;
}

/** Loads two pages, so that both are saved. `reopenList` then mounts the list anew. */
async function renderTwoPages() {
  const visitIndex = new Store(0);
  const Visit = () => <PagedNoteList key={useStore(visitIndex)} />;
  const { database } = await renderWithProviders(<Visit />, { documents });
  await pressButton("4,3");
  await screen.findByText("4,3,2,1");
  return { database, reopenList: () => act(() => visitIndex.set(1)) };
}

test("two readers of one query share a listener", async () => {
  const lists = [<NoteList key="first" />, <NoteList key="second" />];

  const { database } = await renderWithProviders(lists, { documents });

  expect(database.listeners.size).toBe(1);
});

test("a saved second page shows while its listener fails", async () => {
  const { database, reopenList } = await renderTwoPages();
  reopenList();
  database.error = new AppError("unreachable");

  await pressButton("4,3");

  expect(screen.getByText("4,3,2,1")).toBeOnTheScreen();
});

test("a saved second page that predates the first does not hide the newer items", async () => {
  const { database, reopenList } = await renderTwoPages();
  reopenList();
  act(() => database.save(notes, { id: "5" }));
  database.error = new AppError("unreachable");

  await pressButton("5,4");

  expect(screen.getByText("5,4")).toBeOnTheScreen();
});

test("an outdated second page is replaced by the listener's", async () => {
  const { database, reopenList } = await renderTwoPages();
  reopenList();
  act(() => database.save(notes, { id: "5" }));
  await pressButton("5,4");

  act(() => database.save(notes, { id: "6" }));

  expect(await screen.findByText("6,5,4,3")).toBeOnTheScreen();
});
