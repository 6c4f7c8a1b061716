import { fireEvent, render, screen } from "@testing-library/react-native";
import { SpendChart } from "../../components/reports/SpendChart";

const renderChart = (...amounts: number[]) =>
  render(<SpendChart months={amounts.map((spendPaise, index) => ({ month: `2027-0${index + 1}`, spendPaise }))} />);

test("the chart renders zero and negative spend once its width is known", () => {
  renderChart(194_950, 0, -10_000);

  fireEvent(screen.getByTestId("spend-chart"), "layout", { nativeEvent: { layout: { width: 320 } } });

  expect(screen.getByLabelText("Spend by month: January ₹1,949.50, March -₹100.00")).toBeOnTheScreen();
});

test("the chart is left out when it would have a single bar", () => {
  renderChart(0, 194_950, 0);

  expect(screen.queryByTestId("spend-chart")).toBeNull();
});
