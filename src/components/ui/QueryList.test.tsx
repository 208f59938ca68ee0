import { onlineManager } from "@tanstack/react-query";
import { AppError } from "@tarang/domain/common";
import { courses } from "@tarang/domain/courses";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { MemoryDatabase } from "../../../tests/support/app/MemoryDatabase";
import { renderScreen } from "../../../tests/support/app/renderScreen";
import { COURSE } from "../../../tests/support/factories";
import { useLiveList } from "../../lib/query";
import { ListRow, QueryList, Screen, Text } from ".";

function CourseList() {
  return (
    <Screen>
      <QueryList
        query={useLiveList({ collection: courses })}
        renderItem={(course) => <ListRow title={course.title} />}
        empty={<Text>No courses</Text>}
      />
    </Screen>
  );
}

const renderFilledList = () => renderScreen(CourseList, { documents: [[courses, COURSE]] });

test("a list without items shows its empty state", async () => {
  await renderScreen(CourseList);

  expect(await screen.findByText("No courses")).toBeOnTheScreen();
});

test("a failed listener keeps its data under a banner", async () => {
  const { database } = await renderFilledList();

  act(() => database.setError(new AppError("unreachable")));

  expect(await screen.findByText("Couldn't refresh. Showing what's saved.")).toBeOnTheScreen();
  expect(await screen.findByText(COURSE.title)).toBeOnTheScreen();
});

test("a failed listener subscribes again by itself", async () => {
  const { database } = await renderFilledList();
  act(() => database.setError(new AppError("unreachable")));

  database.setError(null);
  database.save(courses, { ...COURSE, title: "NEET Optics" });

  expect(await screen.findByText("NEET Optics")).toBeOnTheScreen();
});

test("saved data is hidden once access is refused", async () => {
  const { database } = await renderFilledList();

  act(() => database.setError(new AppError("forbidden")));

  expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
  expect(screen.queryByText(COURSE.title)).toBeNull();
});

test("going offline shows the offline banner", async () => {
  await renderFilledList();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText("You're offline. Showing what's saved.")).toBeOnTheScreen();
});

test("Retry loads a list that failed without data", async () => {
  const database = new MemoryDatabase();
  database.setError(new AppError("unknown"));
  await renderScreen(CourseList, { services: { database }, documents: [[courses, COURSE]] });
  database.error = null;

  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByText(COURSE.title)).toBeOnTheScreen();
});
