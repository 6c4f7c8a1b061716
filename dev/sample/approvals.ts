import { approved, cancel, comment, draft, handOver, reject, resubmit, sendBack, submit, type Story } from "./story";

/** Purchases that have not reached a buyer. */
export const approvals: Story[] = [
  {
    need: ["Monitors for the firmware team", "asha", "ENG-02", "ENG/CAPEX/014"],
    why: "New joiners read schematics and logs side by side on 14-inch laptops, which slows every review.",
    what: "27-inch QHD monitors with USB-C, each on a desk arm.",
    steps: approved(9),
    requests: [
      {
        to: "bengaluru",
        lines: [
          [6, "Dell S2722DC 27-inch QHD monitor", 24_499],
          [4, "Gas-spring monitor arm", 2_199],
        ],
        steps: [
          submit(8),
          sendBack(6, "Only four people join this quarter. Please reduce the quantity."),
          resubmit(4, [4, 4]),
        ],
      },
    ],
  },
  {
    need: ["Bench oscilloscope", "rohan", "ENG-01", "ENG/CAPEX/017"],
    why: "Three teams share one four-channel scope, and the flow meter board is waiting two days for each test.",
    what: "One 100 MHz four-channel oscilloscope with I2C and SPI decoding, and a spare set of probes.",
    steps: [submit(5)],
  },
  {
    need: ["ESD protection for the rework bench", "rohan", "ENG-01", "ENG/OPEX/062"],
    why: "The last audit found worn mats and no wrist straps at two of the three rework stations.",
    what: "Bench mats, wrist straps and shielding bags for three stations.",
    steps: approved(7),
    requests: [
      {
        to: "pune",
        lines: [
          [3, "Anti-static bench mat, 120 × 60 cm", 1_649],
          [6, "ESD wrist strap with coiled cord", 249],
          [2, "Static shielding bags, pack of 100", 899.5],
        ],
        steps: [submit(3), comment(1, "The auditors return in two weeks, so an early decision would help.")],
      },
    ],
  },
  {
    need: ["Keyboards and mice for hot desks", "asha", "ENG-02", "ENG/OPEX/065"],
    why: "The five hot desks have docks but nothing to type on, so visitors from the plant borrow ours.",
    what: "Five wireless keyboard and mouse sets, with batteries.",
    steps: approved(4),
    requests: [
      {
        to: "bengaluru",
        lines: [
          [5, "Logitech MK295 wireless keyboard and mouse", 2_295],
          [2, "Duracell AA batteries, pack of 10", 385],
        ],
        steps: [submit(2)],
      },
    ],
  },
  {
    need: ["Filament for enclosure prototypes", "divya", "ENG-01", "ENG/OPEX/058"],
    why: "Printing the handheld meter's enclosure in-house saves nine days on each of four design rounds.",
    what: "PETG and TPU filament, 1.75 mm, and spare nozzles.",
    steps: approved(15),
    requests: [
      {
        to: "bengaluru",
        lines: [[10, "Carbon-fibre nylon filament, 1 kg", 5_890]],
        steps: [submit(14), reject(12, "Nylon is more than a fit check needs. Raise a new request for PETG.")],
      },
      {
        to: "bengaluru",
        lines: [
          [8, "eSUN PETG filament, 1 kg, grey", 1_399],
          [2, "TPU 95A filament, 1 kg, black", 2_150],
        ],
        steps: [submit(2)],
      },
    ],
  },
  {
    need: ["Demo kits for the Chennai expo", "arjun", "ENG-01", "ENG/OPEX/067"],
    why: "Engineering agreed to fund two working demo rigs, since the stall shows its new pressure sensor.",
    what: "Two hard cases with foam, two 10-inch tablets and a portable power station.",
    steps: [submit(1)],
  },
  {
    need: ["Thermal camera for board testing", "asha", "ENG-01", "ENG/CAPEX/019"],
    why: "Two field returns were traced to a hot regulator that a thermal image would have shown in minutes.",
    what: "One handheld thermal camera, at least 256 × 192 pixels, with a macro lens.",
    steps: [submit(0)],
  },
  {
    need: ["Headsets for support calls", "asha", "ENG-02", "ENG/OPEX/060"],
    why: "Customers cannot hear us over the lab's fans during commissioning calls.",
    what: "Noise-cancelling USB headsets for the three engineers on the support rota.",
    steps: approved(6),
    requests: [
      {
        to: "bengaluru",
        lines: [[3, "Jabra Evolve2 65 wireless headset", 17_999]],
        steps: [submit(3), sendBack(1, "A wired model will do. Please keep it under ₹8,000 each.")],
      },
    ],
  },
  {
    need: ["Reference books for the team library", "asha", "ENG-01", "ENG/TRG/008"],
    why: "The team takes on EMC pre-compliance this year and has no reference to work from.",
    what: "Two copies each of three standard texts on EMC and signal integrity.",
    steps: approved(2),
  },
  {
    need: ["Cables and adapters for the test racks", "asha", "ENG-01", "ENG/OPEX/064"],
    why: "Overnight test runs fail about once a week on worn USB and serial leads.",
    what: "Shielded USB cables and isolated serial adapters for four racks.",
    steps: approved(11),
    requests: [
      { to: "pune", lines: [[12, "USB-A to USB-B cable, 3 m", 329]], steps: [draft(10), cancel(9)] },
      { to: "bengaluru", lines: [[4, "Isolated USB to RS-485 adapter", 1_480]], steps: [draft(1)] },
    ],
  },
  {
    need: ["Whiteboards for the project room", "asha", "ENG-01", ""],
    why: "Design reviews have moved to the project room, which has nothing to draw on.",
    what: "",
    steps: [draft(2)],
  },
  {
    need: ["Standing desks", "asha", "ENG-02", "ENG/CAPEX/011"],
    why: "Several of us have back pain after long days of debugging at fixed desks.",
    what: "Four motorised desks, 140 × 70 cm.",
    steps: [submit(41), reject(39, "Facilities is replacing the furniture on our floor next quarter.")],
  },
  {
    need: ["Spare laptop chargers", "asha", "ENG-02", "ENG/OPEX/051"],
    why: "The meeting rooms have no chargers, and long reviews outlast our batteries.",
    what: "Three 65 W USB-C chargers.",
    steps: [submit(27), sendBack(26, "Please check whether IT has spares first."), cancel(25)],
  },
  {
    need: ["Drawing tablet", "divya", "ENG-02", "ENG/CAPEX/018"],
    why: "Concept sketches are drawn on paper and scanned, so each revision starts over.",
    what: "One 16-inch pen display with a stand.",
    steps: [submit(4), sendBack(3, "This budget line is for test equipment. Please use the design one.")],
  },
  {
    need: ["Conference camera for design reviews", "meera", "ENG-02", "ENG/CAPEX/020"],
    why: "The plant joins reviews through a laptop webcam and cannot see the parts under discussion.",
    what: "One 4K conference camera with a speakerphone.",
    steps: [submit(2)],
  },
  {
    need: ["Humidity loggers for the gauge room", "tanvi", "QLY-01", "QLY/OPEX/023"],
    why: "Our accreditation now asks for a continuous record of temperature and humidity.",
    what: "Three USB data loggers with calibration certificates.",
    steps: [submit(3), handOver(2)],
  },
];
