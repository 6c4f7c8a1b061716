import { approved, approveWithout, ordered, submit, type Story } from "./story";

/** NFAs that list their items, and requests about which the approver has something to be told. */
export const itemisedNeeds: Story[] = [
  {
    need: ["Stationery for the new floor", "asha", "ENG-01", "ENG/OPEX/068"],
    why: "Twelve people move to the third floor this month.",
    what: "",
    items: [
      [10, "Gel pens, blue", 12.5],
      [2, "Heavy-duty stapler", 180],
      [5, "A4 paper, 500 sheets", 320],
    ],
    steps: approved(1),
  },
  {
    need: ["Disk for field logs", "divya", "ENG-02", "ENG/OPEX/061"],
    why: "A week of field trial recordings no longer fits on the laptop.",
    what: "",
    items: [[1, "Samsung T7 1 TB", 7_900]],
    steps: approved(11),
    requests: [
      {
        to: "bengaluru",
        lines: [[1, "Samsung T7 1 TB", 7_900]],
        steps: ordered(7, { id: "404-7719203-5584160", seller: "Deccan Infotech", rupees: 7_849 }),
      },
    ],
  },
  {
    need: ["Storage for the test rigs", "rohan", "ENG-02", "ENG/OPEX/066"],
    why: "Two new rigs have no disks, so test runs queue overnight.",
    what: "",
    items: [
      [2, "Samsung T7 1 TB", 12_400],
      [4, "USB-C cable, 1 m", 350],
    ],
    steps: approved(4),
    requests: [
      {
        to: "bengaluru",
        lines: [
          [2, "Samsung T7 1 TB", 12_400],
          [4, "USB-C cable, 1 m", 350],
          [1, "Studio headphones", 26_990],
        ],
        steps: [submit(3)],
      },
    ],
  },
  {
    need: ["Tool kit for site visits", "asha", "ENG-01", "ENG/OPEX/063"],
    why: "Each site visit empties a lab bench of its tools for two days.",
    what: "One kit that stays packed.",
    items: [
      [1, "Precision screwdriver set", 2_450],
      [1, "Ratchet crimping tool", 1_890],
    ],
    steps: approved(6),
    requests: [
      {
        to: "bengaluru",
        lines: [
          [1, "Precision screwdriver set", 2_450],
          [1, "Ratchet crimping tool", 1_890],
          [1, "Cordless drill, 12 V", 6_799],
        ],
        steps: [submit(4), approveWithout(3, [2], "Stores has a drill that you can sign out.")],
      },
    ],
  },
];
