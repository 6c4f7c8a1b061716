import { approved, closeBySchedule, closed, delivered, order, ordered, type Story } from "./story";

const chairs = { id: "402-7719034-5526481", seller: "Sitwell Furnishings", invoice: "SF/2291" };

/** Spread over more than a year, so that this financial year and the last both have some on any day. */
export const closedOrders: Story[] = [
  {
    need: ["Soldering stations", "rohan", "ENG-01", "ENG/CAPEX/003"],
    why: "Our irons cannot hold lead-free temperatures, and reworked joints keep cracking.",
    what: "Three temperature-controlled stations with fume extractors.",
    steps: approved(384),
    requests: [
      {
        to: "bengaluru",
        lines: [
          [3, "Hakko FX-888D soldering station", 11_800],
          [3, "Bench fume extractor", 2_450],
        ],
        steps: [
          ...ordered(378, {
            id: "404-1083562-7745190",
            seller: "Circuit Bazaar",
            rupees: 42_150,
            invoice: "BLR7-118204",
          }),
          ...closed(372),
        ],
      },
    ],
  },
  {
    need: ["Label printers for dispatch", "gurpreet", "OPS-02", "OPS/CAPEX/006"],
    why: "Handwritten carton labels sent four shipments to the wrong dealers last quarter.",
    what: "Two thermal label printers, and labels as they run out.",
    steps: approved(312),
    requests: [
      {
        to: "pune",
        lines: [[2, "TSC TE244 thermal label printer", 12_900]],
        steps: [
          ...ordered(307, {
            id: "406-9924170-3318654",
            seller: "Deccan Infotech",
            rupees: 25_800,
            invoice: "PNQ3-55017",
          }),
          ...closed(301),
        ],
      },
      {
        to: "pune",
        lines: [[40, "Thermal labels, 100 × 150 mm, roll of 400", 365]],
        steps: [
          ...ordered(24, {
            id: "406-4471985-0263317",
            seller: "Packwell Supplies",
            rupees: 14_200,
            invoice: "PW/7730",
          }),
          ...delivered(19),
          closeBySchedule(12),
        ],
      },
    ],
  },
  {
    need: ["Product video kit", "arjun", "MKT-02", "MKT/CNT/009"],
    why: "An agency charges ₹40,000 for each installation video, and dealers have asked for twelve.",
    what: "A camera, wireless microphones and two lights.",
    steps: approved(203),
    requests: [
      {
        to: "gurugram",
        lines: [
          [1, "Sony ZV-E10 camera with 16–50 mm lens", 61_490],
          [2, "Godox SL60 II LED light", 10_990],
        ],
        steps: [
          ...ordered(197, {
            id: "171-2056348-8890412",
            seller: "Northstar Electronics",
            rupees: 81_970,
            invoice: "DEL4-640771",
          }),
          ...closed(191),
        ],
      },
    ],
  },
  {
    need: ["Digital callipers and micrometers", "tanvi", "QLY-01", "QLY/CAPEX/004"],
    why: "Five gauges failed their yearly calibration and cannot be adjusted.",
    what: "Three 150 mm callipers and two 25 mm micrometers.",
    steps: approved(131),
    requests: [
      {
        to: "pune",
        lines: [
          [3, "Mitutoyo digital calliper, 150 mm", 9_400],
          [2, "Mitutoyo digital micrometer, 25 mm", 11_250],
        ],
        steps: [
          ...ordered(
            124,
            { id: "407-6135729-2204873", seller: "M/s. R&K Traders", rupees: 58_640, invoice: "RK/0842" },
            "The listed seller ran out. The only other one with calibration certificates charges more.",
          ),
          ...closed(118),
        ],
      },
    ],
  },
  {
    need: ["Chairs for the training room", "gurpreet", "OPS-01", "OPS/CAPEX/010"],
    why: "Dealer training now runs for full days, and half of the room's chairs are broken.",
    what: "Ten mesh-back chairs with armrests.",
    steps: approved(74),
    requests: [
      {
        to: "bengaluru",
        lines: [[10, "Mid-back mesh office chair", 4_799]],
        steps: [
          ...ordered(68, { ...chairs, rupees: 45_990 }),
          order(66, { ...chairs, rupees: 47_490 }, "The invoice adds ₹1,500 for assembly."),
          ...closed(61),
        ],
      },
    ],
  },
  {
    need: ["Bench power supplies and multimeters", "asha", "ENG-01", "ENG/CAPEX/012"],
    why: "Two new benches are wired but have no instruments, so engineers queue for the others.",
    what: "A programmable supply and a true-RMS multimeter for each bench.",
    steps: approved(46),
    requests: [
      {
        to: "bengaluru",
        lines: [[2, "Programmable DC power supply, 30 V 5 A", 13_450]],
        steps: [
          ...ordered(40, {
            id: "408-0397214-6681045",
            seller: "Circuit Bazaar",
            rupees: 27_340.5,
            invoice: "BLR7-190466",
          }),
          ...closed(34),
        ],
      },
      {
        to: "bengaluru",
        lines: [[2, "Fluke 117 true-RMS multimeter", 18_900]],
        steps: [
          ...ordered(6, {
            id: "408-7764081-2935560",
            seller: "Precision Tools India",
            rupees: 36_998,
            invoice: "PTI/4410",
          }),
          ...closed(0),
        ],
      },
    ],
  },
  {
    need: ["Gifts for the dealer meet", "arjun", "MKT-01", "MKT/EVT/028"],
    why: "Thirty dealers attend the northern region's yearly meet, and each receives a gift.",
    what: "Thirty steel flasks and notebooks.",
    steps: approved(16),
    requests: [
      {
        to: "gurugram",
        lines: [
          [30, "Milton Thermosteel flask, 750 ml", 845],
          [30, "A5 hardbound notebook", 249],
        ],
        steps: [
          ...ordered(10, { id: "171-9348207-5107764", seller: "Utsav Gifting", rupees: 32_820, invoice: "UG/3056" }),
          ...closed(3),
        ],
      },
    ],
  },
];
